/** Comma-separated headers of one language, by what they mean. */
export interface HeaderTranslation {
  name: string;
  item: string;
  description: string;
  quantity: string;
  /** Words that can also head a yes-or-no column or an amount of money. */
  stock: string;
  room: string;
  container: string;
  location: string;
  shelf: string;
  category: string;
  notes: string;
  unitPrice: string;
  price: string;
  value: string;
}

export const HEADER_TRANSLATIONS: Record<string, HeaderTranslation> = {
  de: {
    name: 'Bezeichnung, Artikelname, Artikelbezeichnung, Produktname',
    item: 'Artikel, Gegenstand, Produkt, Objekt, Titel',
    description: 'Beschreibung, Inhalt',
    quantity: 'Anzahl, Menge, Stückzahl',
    stock: 'Bestand, Lagerbestand, Stück, Stk',
    room: 'Raum, Zimmer, Bereich',
    container: 'Karton, Karton Nr, Kartonnummer, Kiste, Behälter',
    location: 'Ort, Standort, Lagerort, Lagerplatz, Aufbewahrungsort',
    shelf: 'Regal',
    category: 'Kategorie, Kategorien, Schlagwörter',
    notes: 'Notiz, Notizen, Bemerkung, Bemerkungen, Anmerkung, Anmerkungen, Kommentar',
    unitPrice: 'Einzelpreis, Stückpreis',
    price: 'Preis, Kaufpreis',
    value: 'Wert, Neuwert, Zeitwert',
  },
  es: {
    name: 'Nombre, Nombre del producto, Nombre producto, Nombre del artículo',
    item: 'Artículo, Producto, Objeto, Título',
    description: 'Descripción, Contenido',
    quantity: 'Cantidad, Cant',
    stock: 'Existencia, Existencias, Unidades',
    room: 'Habitación, Estancia, Zona',
    container: 'Caja, Contenedor',
    location: 'Ubicación, Localización, Lugar',
    shelf: 'Estante, Estantería',
    category: 'Categoría, Categorías, Etiquetas',
    notes: 'Nota, Notas, Observaciones, Comentario, Comentarios',
    unitPrice: 'Precio unitario, Valor unitario',
    price: 'Precio',
    value: 'Valor, Costo, Coste',
  },
  fr: {
    name: 'Nom, Nom du produit, Nom produit, Nom de l’article, Désignation, Libellé',
    item: 'Objet, Produit, Titre',
    description: 'Descriptif, Contenu',
    quantity: 'Quantité, Qté, Quantité en stock',
    stock: 'En stock, Nb',
    room: 'Pièce, Salle',
    container: 'Boîte, Caisse, Bac, N° carton',
    location: 'Emplacement, Localisation, Lieu, Rangement',
    shelf: 'Étagère',
    category: 'Catégorie, Mots-clés, Étiquettes',
    notes: 'Remarque, Remarques, Commentaire, Commentaires, Observations',
    unitPrice: 'Prix unitaire',
    price: 'Prix, Prix d’achat',
    value: 'Valeur, Valeur estimée',
  },
  it: {
    name: 'Nome, Nome prodotto',
    item: 'Articolo, Oggetto, Prodotto, Titolo',
    description: 'Descrizione, Contenuto',
    quantity: 'Quantità, Qtà',
    stock: 'Giacenza, Pezzi',
    room: 'Stanza',
    container: 'Scatola, Scatolone, Contenitore',
    location: 'Posizione, Ubicazione, Luogo',
    shelf: 'Scaffale',
    category: 'Categoria, Etichette',
    notes: 'Commenti, Osservazioni',
    unitPrice: 'Prezzo unitario',
    price: 'Prezzo',
    value: 'Valore',
  },
  nl: {
    name: 'Naam, Productnaam, Artikelnaam',
    item: 'Artikel, Voorwerp',
    description: 'Omschrijving, Beschrijving, Inhoud',
    quantity: 'Aantal, Hoeveelheid',
    stock: 'Voorraad, Stuks',
    room: 'Kamer, Ruimte',
    container: 'Doos, Doosnummer',
    location: 'Locatie, Plaats',
    shelf: 'Plank',
    category: 'Categorie',
    notes: 'Opmerking, Opmerkingen, Notities',
    unitPrice: 'Stukprijs',
    price: 'Prijs',
    value: 'Waarde',
  },
  pl: {
    name: 'Nazwa, Nazwa produktu, Nazwa towaru',
    item: 'Przedmiot, Produkt, Towar',
    description: 'Opis, Zawartość',
    quantity: 'Ilość, Liczba sztuk',
    stock: 'Sztuk, Szt',
    room: 'Pokój, Pomieszczenie',
    container: 'Pudełko, Pudło, Pojemnik',
    location: 'Lokalizacja, Miejsce',
    shelf: 'Półka, Regał',
    category: 'Kategoria, Tagi',
    notes: 'Uwagi, Notatki',
    unitPrice: 'Cena jednostkowa',
    price: 'Cena',
    value: 'Wartość',
  },
  pt: {
    name: 'Nome, Nome do produto, Nome produto, Nome do item',
    item: 'Produto, Artigo, Objeto',
    description: 'Descrição, Conteúdo',
    quantity: 'Quantidade, Qtd, Qtde, Quantidade em estoque',
    stock: 'Estoque',
    room: 'Cômodo, Divisão, Sala',
    container: 'Caixa',
    location: 'Localização, Local',
    shelf: 'Prateleira',
    category: 'Categoria',
    notes: 'Observação, Observações, Obs',
    unitPrice: 'Preço unitário',
    price: 'Preço',
    value: 'Valor, Custo',
  },
  ru: {
    name: 'Наименование, Название, Наименование товара',
    item: 'Предмет, Вещь, Товар',
    description: 'Описание, Содержимое',
    quantity: 'Количество, Кол-во',
    stock: 'Остаток, Шт',
    room: 'Комната, Помещение, Зона',
    container: 'Коробка, Ящик',
    location: 'Место, Место хранения, Местоположение, Расположение',
    shelf: 'Полка, Стеллаж',
    category: 'Категория, Теги',
    notes: 'Примечание, Примечания, Комментарий, Заметки',
    unitPrice: 'Цена за единицу',
    price: 'Цена',
    value: 'Стоимость',
  },
};
