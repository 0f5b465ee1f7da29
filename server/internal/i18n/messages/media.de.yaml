error.unsupported_media: Dieser Dateityp ({{.Format}}) kann nicht verwendet werden. Bitte wählen Sie ein Bild als JPEG, PNG oder WebP oder ein Video als MP4 oder MOV.
error.unsupported_document: Dieser Dateityp ({{.Format}}) kann nicht angehängt werden. Bitte wählen Sie ein PDF.
error.unsupported_heic: HEIC-Bilder können nicht verwendet werden. Bitte speichern Sie das Bild als JPEG und versuchen Sie es erneut.
error.image_too_large: Dieses Bild ist größer als {{.Limit}} MB. Bitte wählen Sie ein kleineres.
error.video_too_large: Dieses Video ist größer als {{.Limit}} MB. Bitte kürzen Sie es.
error.document_too_large: Dieses PDF ist größer als {{.Limit}} MB. Bitte wählen Sie ein kleineres.
error.too_many_pixels: Dieses Bild hat mehr als {{.Limit}} Megapixel. Bitte wählen Sie ein kleineres.
error.video_too_long: Videos dürfen höchstens {{.Limit}} Sekunden lang sein. Bitte kürzen Sie es.
error.image_unreadable: Dieses Bild ist beschädigt und lässt sich nicht öffnen. Bitte wählen Sie ein anderes.
error.video_unreadable: Dieses Video ist beschädigt oder lässt sich nicht abspielen. Bitte wählen Sie ein anderes.
error.upload_incomplete: Die Datei ist nicht vollständig angekommen. Bitte versuchen Sie es erneut.
error.media_not_attachable: Ein Bild oder eine Datei ist nicht mehr verfügbar. Bitte fügen Sie es erneut hinzu.
error.storage_full: Auf dem Server des Rathauses ist gerade kein Platz für neue Dateien. Bitte versuchen Sie es später erneut.
error.conversion_queue_full: Gerade werden sehr viele Bilder und Videos gesendet. Bitte versuchen Sie es in einer Minute erneut.
