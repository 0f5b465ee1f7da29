package digest

import (
	"strings"
	"time"

	"belfry/server/internal/board"
	"belfry/server/internal/mail"
)

const day = 24 * time.Hour

// composeMessage holds only counts, so that no resident's words end up in a mailbox.
func (m *Mailer) composeMessage(summary board.Summary, now time.Time) mail.Message {
	var lines []string
	addLine := func(messageID string, count int) {
		if count > 0 {
			lines = append(lines, "- "+m.Localizer.Translate(messageID, map[string]any{"Count": count}))
		}
	}
	addLine("digest.reports", summary.ReportCounts[board.StatusReceived])
	if summary.OldestReceivedAt != nil {
		addLine("digest.oldest_report", int(now.Sub(*summary.OldestReceivedAt)/day))
	}
	addLine("digest.flagged_posts", summary.FlaggedPostCount)

	arguments := map[string]any{"Municipality": m.Municipality.Name, "Lines": strings.Join(lines, "\n")}
	return mail.Message{
		Subject: m.Localizer.Translate("digest.subject", arguments),
		Body:    m.Localizer.Translate("digest.body", arguments),
	}
}
