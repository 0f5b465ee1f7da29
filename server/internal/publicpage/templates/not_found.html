{{define "content"}}
<div class="content empty">
  <span class="symbol amber" aria-hidden="true">?</span>
  <h1>{{.Title}}</h1>
  <p>{{.Site.Translate "page.not_found.text"}}</p>
  <a class="button" href="belfry://news">{{.Site.Translate "page.not_found.action"}}</a>
</div>
{{end}}
