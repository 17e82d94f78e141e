<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Saypile</title>
  </head>
  <body>
    <main id="frame"><div id="phone"></div></main>
    <aside>
      <h1>Saypile preview</h1>
      <p>
        Speech is scripted here, and a recording plays back as tones. The microphone isn't used.
      </p>
      <nav aria-label="Scenarios">
        <a href="/">Your library</a>
        <a href="/?library=sample">Sample library</a>
        <a href="/?speech=unavailable">Transcription unavailable</a>
        <a href="/?speech=failed">Transcription fails</a>
        <a href="/?microphone=denied">Microphone denied</a>
      </nav>
    </aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
