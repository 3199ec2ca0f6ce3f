<!doctype html>
<html lang="en">
  <head>
    <title>{{.Title}}</title>
    {{template "head.html"}}
  </head>
  <body>
    <main>
      <p class="caption">Local stand-in for Ravelry</p>
      <h1>{{.Title}}</h1>
      <p>{{.Message}}</p>
      {{range .Links}}
      <p><a href="{{.URL}}">{{.Text}}</a></p>
      {{end}}
    </main>
  </body>
</html>
