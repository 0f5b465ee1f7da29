package board

import "belfry/server/internal/apperror"

// The rules that a request can break.
var (
	ErrProfileIncomplete = apperror.New(apperror.Invalid, "profile_incomplete")
	ErrNotAuthor         = apperror.New(apperror.Forbidden, "not_author")
	ErrEditWindowClosed  = apperror.New(apperror.Invalid, "edit_window_closed").
				WithArguments(apperror.Arguments{"Hours": editWindow.Hours()})
	ErrPostWithdrawn           = apperror.New(apperror.Invalid, "post_withdrawn")
	ErrOwnPostFlagged          = apperror.New(apperror.Invalid, "own_post_flagged")
	ErrSelfMuted               = apperror.New(apperror.Invalid, "self_muted")
	ErrNotReport               = apperror.New(apperror.Invalid, "not_a_report")
	ErrInvalidStatusTransition = apperror.New(apperror.Invalid, "invalid_status_transition")
	ErrStatusUnchanged         = apperror.New(apperror.Invalid, "status_unchanged")

	errTextRequired        = apperror.InvalidField("text", "required", nil)
	errLocationNotAllowed  = apperror.InvalidField("location", "reports_only", nil)
	errReplyRequired       = apperror.InvalidField("officialReply", "rejection_reply_required", nil)
	errHidingReasonMissing = apperror.InvalidField("reason", "hiding_reason_required", nil)
)
