{{/* "text" renders a plain string with its paragraphs, lists and links. */}}
{{define "text" -}}
<div class="text">
  {{- range parseText .}}
  {{- if eq .Kind "bullets"}}
  <ul>{{range .Lines}}<li>{{template "line" .}}</li>{{end}}</ul>
  {{- else if eq .Kind "numbers"}}
  <ol>{{range .Lines}}<li value="{{.Number}}">{{template "line" .}}</li>{{end}}</ol>
  {{- else}}
  <p>{{range $index, $line := .Lines}}{{if $index}}<br>{{end}}{{template "line" $line}}{{end}}</p>
  {{- end}}
  {{- end}}
</div>
{{- end}}

{{define "line"}}{{range .Spans}}{{if .URL}}<a href="{{.URL}}" rel="nofollow">{{.Text}}</a>{{else}}{{.Text}}{{end}}{{end}}{{end}}
