<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self'; script-src 'self' 'wasm-unsafe-eval' 'sha256-ATEvdagHRGwYoYOTQ0+ql3car4Zoh2BlXsodDLy6tMo='; style-src 'self' 'unsafe-inline'; img-src 'self' blob: data: https://covers.openlibrary.org https://archive.org https://*.archive.org https://www.gutenberg.org; connect-src 'self' blob: https://gutendex.com https://api.crossref.org https://services.dnb.de https://catalogue.bnf.fr https://catalogo.bne.es https://openlibrary.org https://covers.openlibrary.org https://archive.org https://*.archive.org; object-src 'none'; base-uri 'self'; form-action 'none'"
    />
    <!-- Opens the device's storage while the bundle loads. The policy above holds its hash. -->
    <!-- prettier-ignore -->
    <script>indexedDB.databases().catch(console.warn)</script>
    <title>Book Library</title>
    <base href="/" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="referrer" content="no-referrer" />
    <meta name="format-detection" content="telephone=no" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f6efe2" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1d1813" media="(prefers-color-scheme: dark)" />
    <link rel="icon" href="icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="icons/apple-touch-icon.png" />
    <link rel="manifest" />
  </head>
  <body>
    <app-root><progress class="starting"></progress></app-root>
  </body>
</html>
