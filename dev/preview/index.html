<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>Lanecall</title>
        <link rel="icon" type="image/svg+xml" href="data:," />
        <link rel="stylesheet" href="./base.css" />
    </head>
    <body>
        <div id="root"></div>
        <script type="module" src="./main.js"></script>
    </body>
</html>
