// The build also makes a web page of this file, so it imports nothing.

export interface Policy {
  title: string;
  /** A heading, and the paragraphs beneath it. */
  sections: [string, ...string[]][];
}

const en: Policy = {
  title: 'Privacy policy',
  sections: [
    [
      'In short',
      'Your library stays on your device. The app has no account, no server, no ads, no analytics and no crash reports. Its makers receive nothing from it.',
    ],
    [
      'What is stored',
      'Your books, notes, photos, loans and settings are stored on this device only. A deleted book waits in Recently deleted for 30 days, unless you delete it for good. Removing the app removes the library.',
      'On iPhone and iPad, a copy of the library is part of the device’s own backup, which you control. On Android it moves only from phone to phone. A backup, list or picture that you export goes only where you put it.',
    ],
    [
      'What is sent, when you ask for it',
      'Looking up, scanning or filling in a book sends its ISBN, or the title and author that you typed, to Crossref (api.crossref.org) and Open Library (openlibrary.org). For a German, French or Spanish book, they also go to that country’s national library (services.dnb.de, catalogue.bnf.fr or catalogo.bne.es).',
      'Fetching a cover sends the book’s ISBN to Open Library. Covers come from covers.openlibrary.org, the Internet Archive (archive.org) and Project Gutenberg (www.gutenberg.org). A cover or detail that had not arrived when you saved is asked for again later.',
      'Opening an author sends the name and the book’s language to Gutendex (gutendex.com) and Open Library, which also gets that book’s ISBN. Discover sends the names and languages of some of your authors to the same two.',
      'Like any website, these services see your IP address and the kind of device, and on a phone the app’s name. Their own privacy policies apply. Your list of books, notes, photos and searches in the library are never sent.',
    ],
    [
      'Camera and photos',
      'The camera reads barcodes and photographs covers. Its pictures are handled on the device. The app sees only the photo that you choose, and stores it without its place or time.',
    ],
    [
      'The purchase',
      'In the phone apps, the store’s software talks to Apple or Google: after each start to check the unlock, and when you open Unlock, buy or restore. It learns nothing about your books, and the app sees no payment details.',
    ],
    ['Questions', 'The app’s page in the store says who publishes it, and how to reach them.'],
  ],
};

const de: Policy = {
  title: 'Datenschutzerklärung',
  sections: [
    [
      'Kurz gesagt',
      'Deine Bibliothek bleibt auf deinem Gerät. Die App hat kein Konto, keinen Server, keine Werbung, keine Nutzungsanalyse und keine Absturzberichte. Wer sie entwickelt, erhält von ihr nichts.',
    ],
    [
      'Was gespeichert wird',
      'Deine Bücher, Notizen, Fotos, Ausleihen und Einstellungen liegen nur auf diesem Gerät. Ein gelöschtes Buch wartet 30 Tage unter „Zuletzt gelöscht“, wenn du es nicht endgültig löschst. Mit der App wird auch die Bibliothek entfernt.',
      'Auf iPhone und iPad gehört eine Kopie der Bibliothek zum Backup des Geräts, über das du bestimmst. Unter Android zieht sie nur von Handy zu Handy um. Eine Sicherung, eine Liste oder ein Bild landet beim Export nur dort, wo du es ablegst.',
    ],
    [
      'Was gesendet wird, wenn du es verlangst',
      'Wenn du ein Buch nachschlägst, scannst oder ergänzen lässt, geht seine ISBN, oder der eingegebene Titel und Name, an Crossref (api.crossref.org) und Open Library (openlibrary.org). Bei einem deutschen, französischen oder spanischen Buch gehen sie auch an die Nationalbibliothek des Landes (services.dnb.de, catalogue.bnf.fr oder catalogo.bne.es).',
      'Wenn du ein Cover lädst, geht die ISBN des Buchs an Open Library. Cover kommen von covers.openlibrary.org, vom Internet Archive (archive.org) und von Project Gutenberg (www.gutenberg.org). Was beim Speichern noch nicht angekommen war, wird später erneut angefragt.',
      'Wenn du auf einen Namen tippst, gehen er und die Sprache des Buchs an Gutendex (gutendex.com) und Open Library, das auch die ISBN dieses Buchs erhält. „Entdecken“ sendet Namen und Sprachen einiger deiner Autorinnen und Autoren an dieselben beiden.',
      'Wie jede Website sehen diese Dienste deine IP-Adresse und die Art des Geräts, auf dem Handy auch den Namen der App. Es gelten ihre eigenen Datenschutzerklärungen. Deine Bücherliste, Notizen, Fotos und Suchen in der Bibliothek werden nie gesendet.',
    ],
    [
      'Kamera und Fotos',
      'Die Kamera liest Barcodes und fotografiert Cover. Ihre Bilder werden auf dem Gerät verarbeitet. Die App sieht nur das Foto, das du auswählst, und speichert es ohne Aufnahmeort und -zeit.',
    ],
    [
      'Der Kauf',
      'In den Handy-Apps spricht die Software des Stores mit Apple oder Google: nach jedem Start, um die Freischaltung zu prüfen, und wenn du „Freischalten“ öffnest, kaufst oder wiederherstellst. Über deine Bücher erfährt sie nichts, und die App sieht keine Zahlungsdaten.',
    ],
    [
      'Fragen',
      'Auf der Seite der App im Store steht, wer sie anbietet und wie du Kontakt aufnimmst.',
    ],
  ],
};

const fr: Policy = {
  title: 'Politique de confidentialité',
  sections: [
    [
      'En bref',
      'Votre bibliothèque reste sur votre appareil. L’application n’a ni compte, ni serveur, ni publicité, ni mesure d’audience, ni rapports de plantage. Ses auteurs n’en reçoivent rien.',
    ],
    [
      'Ce qui est enregistré',
      'Vos livres, notes, photos, prêts et réglages ne sont enregistrés que sur cet appareil. Un livre supprimé attend 30 jours dans « Supprimés récemment », sauf si vous le supprimez définitivement. Désinstaller l’application efface la bibliothèque.',
      'Sur iPhone et iPad, une copie de la bibliothèque fait partie de la sauvegarde de l’appareil, dont vous décidez. Sur Android, elle ne passe que de téléphone à téléphone. Une sauvegarde, une liste ou une image exportée ne va que là où vous la placez.',
    ],
    [
      'Ce qui est envoyé, à votre demande',
      'Rechercher, scanner ou compléter un livre envoie son ISBN, ou le titre et l’auteur saisis, à Crossref (api.crossref.org) et à Open Library (openlibrary.org). Pour un livre allemand, français ou espagnol, ils vont aussi à la bibliothèque nationale du pays (services.dnb.de, catalogue.bnf.fr ou catalogo.bne.es).',
      'Récupérer une couverture envoie l’ISBN du livre à Open Library. Les couvertures proviennent de covers.openlibrary.org, d’Internet Archive (archive.org) et du Projet Gutenberg (www.gutenberg.org). Ce qui n’était pas arrivé à l’enregistrement est redemandé plus tard.',
      'Ouvrir un auteur envoie son nom et la langue du livre à Gutendex (gutendex.com) et à Open Library, qui reçoit aussi l’ISBN de ce livre. « Découvrir » envoie aux deux mêmes le nom et la langue de quelques-uns de vos auteurs.',
      'Comme tout site web, ces services voient votre adresse IP et le type d’appareil, et sur un téléphone le nom de l’application. Leurs propres politiques de confidentialité s’appliquent. La liste de vos livres, vos notes, vos photos et vos recherches dans la bibliothèque ne sont jamais envoyées.',
    ],
    [
      'Appareil photo et photos',
      'L’appareil photo lit les codes-barres et photographie les couvertures. Ses images sont traitées sur l’appareil. L’application ne voit que la photo que vous choisissez, et l’enregistre sans son lieu ni sa date.',
    ],
    [
      'L’achat',
      'Dans les applications mobiles, le logiciel de la boutique communique avec Apple ou Google : après chaque démarrage pour vérifier le déverrouillage, et quand vous ouvrez « Déverrouiller », achetez ou restaurez. Il n’apprend rien de vos livres, et l’application ne voit aucune donnée de paiement.',
    ],
    [
      'Questions',
      'La page de l’application dans la boutique indique qui la publie et comment le joindre.',
    ],
  ],
};

const es: Policy = {
  title: 'Política de privacidad',
  sections: [
    [
      'En pocas palabras',
      'Tu biblioteca se queda en tu dispositivo. La aplicación no tiene cuenta, servidor, anuncios, analíticas ni informes de fallos. Quienes la desarrollan no reciben nada de ella.',
    ],
    [
      'Qué se guarda',
      'Tus libros, notas, fotos, préstamos y ajustes solo se guardan en este dispositivo. Un libro eliminado espera 30 días en «Eliminados recientemente», salvo que lo elimines definitivamente. Al desinstalar la aplicación se borra la biblioteca.',
      'En iPhone y iPad, una copia de la biblioteca forma parte de la copia de seguridad del dispositivo, que tú controlas. En Android solo pasa de un teléfono a otro. Una copia, lista o imagen que exportes solo va adonde tú la guardes.',
    ],
    [
      'Qué se envía, cuando tú lo pides',
      'Buscar, escanear o completar un libro envía su ISBN, o el título y el autor que escribas, a Crossref (api.crossref.org) y a Open Library (openlibrary.org). Si el libro es alemán, francés o español, van también a la biblioteca nacional de ese país (services.dnb.de, catalogue.bnf.fr o catalogo.bne.es).',
      'Obtener una portada envía el ISBN del libro a Open Library. Las portadas proceden de covers.openlibrary.org, de Internet Archive (archive.org) y del Proyecto Gutenberg (www.gutenberg.org). Lo que no había llegado al guardar se vuelve a pedir más tarde.',
      'Abrir un autor envía su nombre y el idioma del libro a Gutendex (gutendex.com) y a Open Library, que recibe también el ISBN de ese libro. «Descubrir» envía a esos dos el nombre y el idioma de algunos de tus autores.',
      'Como cualquier sitio web, estos servicios ven tu dirección IP y el tipo de dispositivo, y en un teléfono el nombre de la aplicación. Se aplican sus propias políticas de privacidad. Tu lista de libros, tus notas, tus fotos y tus búsquedas en la biblioteca no se envían nunca.',
    ],
    [
      'Cámara y fotos',
      'La cámara lee códigos de barras y fotografía portadas. Sus imágenes se procesan en el dispositivo. La aplicación solo ve la foto que elijas, y la guarda sin su lugar ni su fecha.',
    ],
    [
      'La compra',
      'En las aplicaciones móviles, el software de la tienda se comunica con Apple o Google: tras cada inicio para comprobar el desbloqueo, y cuando abres «Desbloquear», compras o restauras. No sabe nada de tus libros, y la aplicación no ve ningún dato de pago.',
    ],
    [
      'Preguntas',
      'La página de la aplicación en la tienda indica quién la publica y cómo contactar.',
    ],
  ],
};

export const POLICIES = { en, de, fr, es };
