<!doctype html>
<html lang="en">
  <head>
    <title>Authorize Woolwren</title>
    {{template "head.html"}}
  </head>
  <body>
    <main>
      <p class="caption">Local stand-in for Ravelry</p>
      <h1>Allow Woolwren to use your account?</h1>
      <ul>
        {{range .Permissions}}
        <li>{{.}}</li>
        {{end}}
      </ul>
      <form method="post">
        {{range .Logins}}
        <button name="username" value="{{.Username}}">Approve as {{.Username}}</button>
        <p class="caption">{{.Description}}</p>
        {{end}}
        <button class="secondary">Deny</button>
      </form>
    </main>
  </body>
</html>
