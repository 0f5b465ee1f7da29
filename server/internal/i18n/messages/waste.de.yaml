waste.type.residual: Restmüll
waste.type.organic: Biotonne
waste.type.paper: Papiertonne
waste.type.packaging: Gelbe Tonne
waste.type.glass: Altglas
waste.type.garden: Grünschnitt
waste.type.bulky: Sperrmüll
waste.type.hazardous: Schadstoffe
waste.type.christmas_tree: Weihnachtsbäume
waste.type.other: Sonstige Abfuhr

waste.feed_name: Abfuhrtermine {{.Village}}

waste.import.past: Dieser Termin liegt in der Vergangenheit.
waste.import.no_type: Für diesen Text ist keine Abfallart gewählt.
waste.import.removed: Dieser Termin wurde von Hand entfernt. Der Import legt ihn wieder an.
waste.import.moved: Dieser Termin wurde von Hand in „{{.Target}}“ geändert. Der Import macht das rückgängig.

error.waste_collection_exists: Diese Abfuhr ist für den Ortsteil an diesem Tag schon eingetragen.
error.too_many_collections: Das wären mehr als {{.Limit}} Termine. Bitte importieren Sie für weniger Ortsteile auf einmal.
