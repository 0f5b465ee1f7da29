//go:build faults

package faults

import (
	"net/http"
	"testing"

	"belfry/server/internal/testutil"
)

const laterEmail = "jonas@example.org"

// startMailOutage requests a code for email, and returns once the server has failed to mail it.
func (d deployment) startMailOutage() {
	d.t.Helper()
	d.Inbox.Stop()
	d.requestCode(email).RequireStatus(http.StatusNoContent)
	testutil.WaitUntil(d.t, func() bool { return d.CountRows("(SELECT FROM code_requests WHERE smtp_unavailable) AS failed") == 1 })
}

func TestSMTP_OutageIsReportedWithoutUsingUpTheLimitOfAnAddress(t *testing.T) {
	d := startDeployment(t)

	d.startMailOutage()

	for range 10 {
		d.requestCode(laterEmail).RequireError(http.StatusServiceUnavailable, "mail_unavailable")
	}
}

func TestSMTP_RecoveryDeliversTheWaitingCodeAndAcceptsRequests(t *testing.T) {
	d := startDeployment(t)
	d.startMailOutage()

	d.Inbox.Restart()

	d.requireSignIn(email)
	d.requestCode(laterEmail).RequireStatus(http.StatusNoContent)
	d.requireSignIn(laterEmail)
}
