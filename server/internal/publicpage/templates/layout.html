<!doctype html>
<html lang="{{.Site.Localizer.Language}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{.Title}} · {{.Site.Name}}</title>
  {{- if .NoIndex}}
  <meta name="robots" content="noindex">
  {{- end}}
  {{- with .Description}}
  <meta name="description" content="{{.}}">
  <meta property="og:description" content="{{.}}">
  {{- end}}
  <meta property="og:type" content="article">
  <meta property="og:site_name" content="{{.Site.Name}}">
  <meta property="og:title" content="{{.Title}}">
  <meta property="og:url" content="{{.CanonicalURL}}">
  {{- if .ImageURL}}
  <meta property="og:image" content="{{.ImageURL}}">
  <meta name="twitter:card" content="summary_large_image">
  {{- else}}
  <meta property="og:image" content="{{.Site.PublicURL}}/assets/icon.png">
  <meta name="twitter:card" content="summary">
  {{- end}}
  <link rel="canonical" href="{{.CanonicalURL}}">
  <link rel="icon" href="/assets/icon.png">
  <link rel="stylesheet" href="/assets/page.css">
  <link rel="alternate" type="application/atom+xml" title="{{.Site.Translate "page.feed"}}" href="/feeds/news.atom">
</head>
<body>
  <header class="masthead">
    <img src="/assets/icon.png" alt="" width="40" height="40">
    <span>{{.Site.Name}}</span>
  </header>
  <main>
    <article class="card">
      {{template "content" .}}
    </article>
    {{- if .AppPath}}
    <aside class="app">
      <p>{{.Site.Translate "page.app.hint"}}</p>
      <a class="button" href="{{.AppURL}}">{{.Site.Translate "page.app.open"}}</a>
    </aside>
    {{- end}}
  </main>
  <footer>
    <a href="/feeds/news.atom">{{.Site.Translate "page.feed"}}</a>
    {{- range .Site.FooterLinks}}
    <a href="{{.URL}}">{{.Title}}</a>
    {{- end}}
  </footer>
</body>
</html>
