// Package mail sends plain-text e-mail over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"

	"belfry/server/internal/config"
)

const sendTimeout = 15 * time.Second

var (
	// ErrRecipientRejected means that sending to this address again would fail too.
	ErrRecipientRejected = errors.New("recipient rejected permanently")
	// ErrServerUnavailable means that connecting or logging in failed, whoever the recipient is.
	ErrServerUnavailable = errors.New("SMTP server unavailable")
)

// Message is one e-mail.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Sender delivers messages. Its errors never contain the recipient's address.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// SMTPSender is the production Sender. It is safe for concurrent use.
type SMTPSender struct {
	host    string
	options []gomail.Option
	from    string
}

// NewSMTPSender returns a sender for rawURL. smtps:// uses implicit TLS; smtp:// requires
// STARTTLS, except on a loopback host.
func NewSMTPSender(rawURL, from string) (*SMTPSender, error) {
	smtpURL, err := url.Parse(rawURL)
	if err != nil || smtpURL.Host == "" || (smtpURL.Scheme != "smtp" && smtpURL.Scheme != "smtps") {
		return nil, errors.New("SMTP_URL must have the form smtp[s]://[user:password@]host[:port]")
	}
	if err := gomail.NewMsg().From(from); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	options := []gomail.Option{gomail.WithTimeout(sendTimeout)}
	port := gomail.DefaultPortTLS
	switch {
	case smtpURL.Scheme == "smtps":
		options = append(options, gomail.WithSSL())
		port = gomail.DefaultPortSSL
	case config.IsLoopbackHost(smtpURL.Hostname()):
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if explicitPort, err := strconv.Atoi(smtpURL.Port()); err == nil {
		port = explicitPort
	}
	options = append(options, gomail.WithPort(port))
	if password, hasPassword := smtpURL.User.Password(); hasPassword {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(smtpURL.User.Username()),
			gomail.WithPassword(password))
	}
	return &SMTPSender{host: smtpURL.Hostname(), options: options, from: from}, nil
}

// Send delivers message on a connection of its own.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg()
	if err := email.From(s.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := email.To(message.To); err != nil {
		return ErrRecipientRejected
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)

	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return fmt.Errorf("configure SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, email)
	// A failure after the server has accepted the message must not cause a second one.
	if err == nil || email.IsDelivered() {
		return nil
	}
	return classifyError(err)
}

// classifyError keeps only the status of a delivery error, whose text quotes the address.
func classifyError(err error) error {
	sendError, ok := errors.AsType[*gomail.SendError](err)
	if !ok {
		return fmt.Errorf("%w: %w", ErrServerUnavailable, err)
	}
	if sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= 500 {
		return fmt.Errorf("%w: SMTP status %d", ErrRecipientRejected, sendError.ErrorCode())
	}
	return fmt.Errorf("%s: SMTP status %d", sendError.Reason, sendError.ErrorCode())
}
