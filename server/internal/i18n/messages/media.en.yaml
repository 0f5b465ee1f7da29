error.unsupported_media: This type of file ({{.Format}}) cannot be used. Please choose a JPEG, PNG or WebP picture, or an MP4 or MOV video.
error.unsupported_document: This type of file ({{.Format}}) cannot be attached. Please choose a PDF.
error.unsupported_heic: HEIC pictures cannot be used. Please save the picture as JPEG and try again.
error.image_too_large: This picture is larger than {{.Limit}} MB. Please choose a smaller one.
error.video_too_large: This video is larger than {{.Limit}} MB. Please shorten it.
error.document_too_large: This PDF is larger than {{.Limit}} MB. Please choose a smaller one.
error.too_many_pixels: This picture has more than {{.Limit}} megapixels. Please choose a smaller one.
error.video_too_long: Videos can be at most {{.Limit}} seconds long. Please shorten it.
error.image_unreadable: This picture is damaged and cannot be opened. Please choose another one.
error.video_unreadable: This video is damaged or cannot be played. Please choose another one.
error.upload_incomplete: The file did not arrive completely. Please try again.
error.media_not_attachable: A picture or file is no longer available. Please add it again.
error.storage_full: The town hall's server has no room for new files right now. Please try again later.
error.conversion_queue_full: Many pictures and videos are being sent right now. Please try again in a minute.
