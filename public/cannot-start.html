<!doctype html>
<!-- The phone apps show this page when the web view is too old for the app. It needs no script. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Book Library</title>
    <style>
      body {
        max-width: 34em;
        margin: 0 auto;
        padding: 48px 20px;
        background: #f6efe2;
        color: #2b2118;
        font-family: Georgia, serif;
        line-height: 1.4;
      }
    </style>
  </head>
  <body>
    <p>
      <b>The app could not start.</b> On Android it needs version 119 or later of “Android System
      WebView” or Chrome: update both in Google Play. Your library is untouched.
    </p>
    <p lang="de">
      <b>Die App konnte nicht starten.</b> Unter Android braucht sie „Android System WebView“ oder
      Chrome ab Version 119: Aktualisiere beide bei Google Play. Deine Bibliothek ist unverändert.
    </p>
    <p lang="fr">
      <b>L’application n’a pas pu démarrer.</b> Sous Android, il lui faut « Android System WebView »
      ou Chrome en version 119 ou ultérieure : mettez-les à jour dans Google Play. Votre
      bibliothèque est intacte.
    </p>
    <p lang="es">
      <b>La aplicación no ha podido iniciarse.</b> En Android necesita «Android System WebView» o
      Chrome en la versión 119 o posterior: actualiza ambos en Google Play. Tu biblioteca sigue
      intacta.
    </p>
  </body>
</html>
