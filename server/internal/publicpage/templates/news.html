{{define "content"}}
{{- with .Content.Cover}}
<img class="cover" src="{{.URLs.Full}}" alt="{{.Label}}" width="{{.Media.Width}}" height="{{.Media.Height}}">
{{- end}}
<div class="content">
  <p class="meta">
    {{- if .Content.IsUrgent}}
    <span class="badge red">{{.Site.Translate "page.news.urgent"}}</span>
    {{- end}}
    {{- range .Content.VillageNames}}
    <span class="badge slate">{{.}}</span>
    {{- else}}
    <span class="badge slate">{{.Site.Translate "page.news.all_villages"}}</span>
    {{- end}}
    <time datetime="{{.Content.PublishAt.Format "2006-01-02T15:04:05Z07:00"}}">{{.Site.FormatDate .Content.PublishAt}}</time>
  </p>
  <h1>{{.Title}}</h1>
  {{template "text" .Content.Body}}
  {{- with .Content.Gallery}}
  <h2>{{$.Site.Translate "page.news.pictures"}}</h2>
  <div class="gallery">
    {{- range .}}
    <a href="{{.URLs.Full}}"><img src="{{.URLs.Thumb}}" alt="{{or .Label ($.Site.Translate "page.news.picture")}}" loading="lazy"></a>
    {{- end}}
  </div>
  {{- end}}
  {{- with .Content.Attachments}}
  <h2>{{$.Site.Translate "page.news.attachments"}}</h2>
  {{- range .}}
  <a class="row" href="{{.URLs.Full}}">
    <span class="symbol red" aria-hidden="true">PDF</span>
    <strong>{{.Label}}<small>PDF · {{.FormatSize}}</small></strong>
  </a>
  {{- end}}
  {{- end}}
</div>
{{end}}

{{define "feed entry"}}
{{- with .Cover}}<p><img src="{{.URLs.Thumb}}" alt="{{.Label}}"></p>{{end}}
{{template "text" .Body}}
{{- range .Attachments}}<p><a href="{{.URLs.Full}}">{{.Label}}</a> (PDF, {{.FormatSize}})</p>{{end}}
{{- end}}
