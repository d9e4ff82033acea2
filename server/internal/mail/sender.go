// Package mail composes the server's e-mails and delivers them by SMTP.
package mail

import (
	"context"
	"fmt"
	netmail "net/mail"
	"time"

	gomail "github.com/wneessen/go-mail"

	"stowmap/server/internal/config"
)

// smtpTimeout is shorter than the app's request timeout, so that the app receives the error code.
const smtpTimeout = 8 * time.Second

var optionsBySecurity = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"tls":      gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// Sender delivers each message on its own SMTP connection. It is safe for concurrent use.
type Sender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSender validates cfg without connecting.
func NewSender(cfg config.SMTP) (*Sender, error) {
	from, err := netmail.ParseAddress(cfg.From)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM %q: %w", cfg.From, err)
	}
	securityOption, ok := optionsBySecurity[cfg.Security]
	if !ok {
		return nil, fmt.Errorf("SMTP_SECURITY %q is not one of starttls, tls, none", cfg.Security)
	}
	options := []gomail.Option{securityOption, gomail.WithPort(cfg.Port), gomail.WithTimeout(smtpTimeout)}
	if cfg.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(cfg.Username),
			gomail.WithPassword(cfg.Password),
		)
	}
	client, err := gomail.NewClient(cfg.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &Sender{client: client, from: from}, nil
}

// Send returns once the SMTP server has accepted message, and fails after smtpTimeout.
func (s *Sender) Send(ctx context.Context, message Message) error {
	msg := gomail.NewMsg()
	msg.FromMailAddress(s.from)
	if err := msg.To(message.To); err != nil {
		return fmt.Errorf("set mail recipient: %w", err)
	}
	msg.Subject(message.Subject)
	msg.SetBodyString(gomail.TypeTextPlain, message.Body)

	// go-mail applies ctx only to dialing, and restarts its own timeout at each later step.
	ctx, cancel := context.WithTimeout(ctx, smtpTimeout)
	defer cancel()
	result := make(chan error, 1)
	go func() { result <- s.deliverMessage(ctx, msg) }()
	select {
	case err := <-result:
		return err
	case <-ctx.Done():
		return fmt.Errorf("wait for SMTP server: %w", ctx.Err())
	}
}

// deliverMessage ignores a failed RSET or QUIT after the delivery, since a retry would send a duplicate.
func (s *Sender) deliverMessage(ctx context.Context, msg *gomail.Msg) error {
	if err := s.client.DialAndSendWithContext(ctx, msg); err != nil && !msg.IsDelivered() {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}
