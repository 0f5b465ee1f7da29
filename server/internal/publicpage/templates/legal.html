{{define "content"}}
<div class="content">
  <h1>{{.Title}}</h1>
  {{template "text" .Content}}
</div>
{{end}}
