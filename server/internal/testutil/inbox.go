package testutil

import (
	"bytes"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"net/textproto"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/mail"
)

const smtpAccepted = 250

// Inbox is an SMTP server that keeps what it receives.
type Inbox struct {
	URL string

	t               testing.TB
	listener        net.Listener
	mutex           sync.Mutex
	messages        []mail.Message
	recipientStatus int
	// failingCommand is the SMTP command that the inbox answers by closing the connection.
	failingCommand string
}

// NewInbox starts an inbox on a loopback port.
func NewInbox(t testing.TB) *Inbox {
	t.Helper()
	listener := listenOnLoopback(t)
	inbox := &Inbox{URL: "smtp://" + listener.Addr().String(), t: t, listener: listener, recipientStatus: smtpAccepted}
	go inbox.accept(listener)
	return inbox
}

// Stop closes the port, so that connections are refused until Restart.
func (i *Inbox) Stop() {
	i.t.Helper()
	require.NoError(i.t, i.listener.Close())
}

// Restart opens the port again after Stop.
func (i *Inbox) Restart() {
	i.t.Helper()
	i.listener = listen(i.t, i.listener.Addr().String())
	go i.accept(i.listener)
}

// SetRecipientStatus sets the SMTP status that answers RCPT TO: 250 accepts, 4xx is a temporary
// failure and 5xx a permanent one.
func (i *Inbox) SetRecipientStatus(status int) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.recipientStatus = status
}

// DisconnectAt makes the inbox close each connection on receiving command, such as "QUIT". An
// empty command ends that.
func (i *Inbox) DisconnectAt(command string) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.failingCommand = command
}

// GetMessages returns the messages to recipient, oldest first.
func (i *Inbox) GetMessages(recipient string) []mail.Message {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(i.messages), func(message mail.Message) bool { return message.To != recipient })
}

func (i *Inbox) accept(listener net.Listener) {
	for connection, err := listener.Accept(); err == nil; connection, err = listener.Accept() {
		go i.serve(connection)
	}
}

func (i *Inbox) serve(connection net.Conn) {
	session := textproto.NewConn(connection)
	defer func() { _ = session.Close() }()
	for err := session.PrintfLine("220 ready"); err == nil; {
		var line string
		if line, err = session.ReadLine(); err != nil {
			return
		}
		switch command, argument, _ := strings.Cut(line, " "); command {
		case i.getFailingCommand():
			return
		case "RCPT":
			// Like a real server, it quotes the address in its answer.
			err = session.PrintfLine("%d %s", i.getRecipientStatus(), argument)
		case "DATA":
			err = i.receive(session)
		case "QUIT":
			err = session.PrintfLine("221 closing")
		default:
			err = session.PrintfLine("%d ok", smtpAccepted)
		}
	}
}

func (i *Inbox) getRecipientStatus() int {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return i.recipientStatus
}

func (i *Inbox) getFailingCommand() string {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return i.failingCommand
}

func (i *Inbox) receive(session *textproto.Conn) error {
	if err := session.PrintfLine("354 send data"); err != nil {
		return err
	}
	content, err := session.ReadDotBytes()
	if err != nil {
		return err
	}
	message, err := parseMessage(content)
	if err != nil {
		i.t.Errorf("parse received mail: %v", err)
		return err
	}
	i.mutex.Lock()
	i.messages = append(i.messages, message)
	i.mutex.Unlock()
	return session.PrintfLine("%d ok", smtpAccepted)
}

func parseMessage(content []byte) (mail.Message, error) {
	parsed, err := netmail.ReadMessage(bytes.NewReader(content))
	if err != nil {
		return mail.Message{}, err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	if err != nil {
		return mail.Message{}, err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	return mail.Message{To: strings.Trim(parsed.Header.Get("To"), "<>"), Subject: subject, Body: string(body)}, err
}
