{{define "content"}}
{{- with .Content}}
{{- if .IsPlayable}}
<video class="cover" src="{{.URLs.Full}}" poster="{{.URLs.Thumb}}" width="{{.Media.Width}}" height="{{.Media.Height}}" controls preload="none"></video>
{{- else if .URLs.Thumb}}
<img class="cover" src="{{.URLs.Thumb}}" alt="{{$.Site.Translate "board.page.picture"}}" width="{{.Media.Width}}" height="{{.Media.Height}}">
{{- end}}
<div class="content">
  <p class="meta">
    {{- if .Category.IsReport}}
    <span class="badge {{.GetStatusColour .ReportStatus}}">{{$.Site.Translate (print "board.status." .ReportStatus)}}</span>
    {{- end}}
    <time datetime="{{.CreatedAt.Format "2006-01-02T15:04:05Z07:00"}}">{{$.Site.FormatDate .CreatedAt}}</time>
    {{- if .HeartCount}}
    <span>· {{$.Site.Translate "board.page.hearts"}}: {{.HeartCount}}</span>
    {{- end}}
  </p>
  <h1>{{$.Title}}</h1>
  {{- with .GetVideoNotice}}
  <p class="notice slate">{{$.Site.Translate .}}</p>
  {{- end}}
  {{- if .Withdrawn}}
  <p class="notice slate">{{$.Site.Translate "board.withdrawn"}}</p>
  {{- else}}
  {{template "text" .Text}}
  {{- end}}
  {{- with .BuildMapURL}}
  <p><a href="{{.}}" rel="nofollow">{{$.Site.Translate "board.page.location"}}</a></p>
  {{- end}}
  {{- if .Category.IsReport}}
  <h2>{{$.Site.Translate "board.page.history"}}</h2>
  {{- range .GetHistory}}
  <p class="meta">
    <span class="badge {{$.Content.GetStatusColour .Status}}">{{$.Site.Translate (print "board.status." .Status)}}</span>
    {{$.Site.FormatDate .CreatedAt}}
  </p>
  {{- with .OfficialReply}}
  <div class="notice amber">
    <strong>{{$.Site.Translate "board.page.official_reply"}}</strong>
    {{template "text" .}}
  </div>
  {{- end}}
  {{- end}}
  {{- end}}
</div>
{{- end}}
{{end}}
