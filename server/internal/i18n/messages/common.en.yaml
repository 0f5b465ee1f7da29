error.internal: Something went wrong on our side. Please try again in a moment.
error.unauthenticated: Please sign in to continue.
error.forbidden: Your account is not allowed to do this.
error.not_found: This is no longer available.
error.version_conflict: Someone else has changed this in the meantime.
error.too_large: This is too large to send.
error.validation_failed: Please check what you entered.
error.rate_limited: That was too many attempts in a short time. Please try again later.
error.unavailable: The service is not available right now. Please try again in a moment.
error.upload_too_large: The file is larger than {{.Megabytes}} MB.
error.upload_interrupted: The upload was interrupted. Please try again.

field.required: Please fill this in.
field.invalid: This value is not valid.
field.too_short: Please enter at least {{.Limit}} characters.
field.too_long: Please enter at most {{.Limit}} characters.
field.too_few: Please choose at least {{.Limit}}.
field.too_many: Please choose at most {{.Limit}}.
field.too_small: The value must be at least {{.Limit}}.
field.too_big: The value must be at most {{.Limit}}.
field.invalid_characters: This contains characters that cannot be saved.
field.invalid_email: Please enter a valid e-mail address.
field.invalid_url: Please enter a valid web address.
field.unknown_village: Please choose a village from the list.
