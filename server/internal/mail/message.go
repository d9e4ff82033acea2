package mail

import (
	"fmt"
	"strings"
	"time"
)

// Message is a plain-text mail to one recipient.
type Message struct {
	To      string
	Subject string
	Body    string
}

const signInCodeBody = `Your Stowmap sign-in code is %s.

It works once and expires in %.0f minutes. If you didn't ask for it, you can ignore this e-mail.
`

// ComposeSignInCode returns the mail that delivers a sign-in code.
func ComposeSignInCode(recipient, code string, lifetime time.Duration) Message {
	return Message{
		To:      recipient,
		Subject: "Your Stowmap sign-in code",
		Body:    fmt.Sprintf(signInCodeBody, code, lifetime.Minutes()),
	}
}

const invitationBody = `%s invited you to “%s” on Stowmap.

Open Stowmap and sign in as %s. The invitation is waiting on your Units screen.

If you don't know the sender, you can ignore this e-mail.
`

// ComposeInvitation returns the mail that announces an invitation. The unit's name is user text,
// so it stays out of the headers and is reduced to one line.
func ComposeInvitation(recipient, ownerEmail, unitName string) Message {
	return Message{
		To:      recipient,
		Subject: ownerEmail + " shared a unit with you on Stowmap",
		Body:    fmt.Sprintf(invitationBody, ownerEmail, strings.Join(strings.Fields(unitName), " "), recipient),
	}
}
