<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>Tarn preview</title>
        <link rel="icon" href="/app-icon.svg" />
        <link rel="stylesheet" href="/page.css" />
        <link rel="stylesheet" href="/phone.css" />
        <link rel="stylesheet" href="/panel.css" />
    </head>
    <body>
        <div id="root">
            <p id="startup-message">
                Loading the preview. The first build can take a minute; the terminal shows its progress and errors.
            </p>
        </div>
        <script src="/dev/preview/index.bundle?platform=web"></script>
    </body>
</html>
