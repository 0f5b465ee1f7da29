package account

import "belfry/server/internal/apperror"

// The ways in which this package refuses a request.
var (
	ErrBlocked = apperror.New(apperror.Forbidden, "blocked")

	errInvalidEmail        = apperror.InvalidField("email", "invalid_email", nil)
	errInvalidCode         = apperror.New(apperror.Invalid, "invalid_code").WithField("code", "invalid_code", nil)
	errCodeExpired         = apperror.New(apperror.Invalid, "code_expired").WithField("code", "code_expired", nil)
	errMailUnavailable     = apperror.New(apperror.Unavailable, "mail_unavailable")
	errBlockedRename       = apperror.New(apperror.Forbidden, "blocked_rename")
	errLastMaintainer      = apperror.New(apperror.Conflict, "last_maintainer")
	errStaffNotBlockable   = apperror.New(apperror.Conflict, "staff_not_blockable")
	errBlockedNotGrantable = apperror.New(apperror.Conflict, "blocked_not_grantable")
)
