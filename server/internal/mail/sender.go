// Package mail sends plain-text mail to the operator, and to nobody else.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strconv"

	gomail "github.com/wneessen/go-mail"
)

// Config holds the SMTP server and the two fixed addresses.
type Config struct {
	// SMTPURL is smtp://[user:password@]host:port for STARTTLS, or smtps://… for implicit TLS.
	SMTPURL       string `env:"SMTP_URL,notEmpty"`
	From          string `env:"MAIL_FROM,notEmpty" validate:"email"`
	OperatorEmail string `env:"OPERATOR_EMAIL,notEmpty" validate:"email"`
}

// Message is one mail. Members' text belongs in Body only.
type Message struct {
	Subject string
	Body    string
	// ReplyTo is one address, or empty.
	ReplyTo string
}

// Sender delivers messages over SMTP.
type Sender struct {
	config Config
	client *gomail.Client
}

// errInvalidURL omits the value, which can hold a password.
var errInvalidURL = errors.New("SMTP_URL must be smtp://[user:password@]host:port or smtps://[user:password@]host:port")

// NewSender validates config.SMTPURL and does not connect.
func NewSender(config Config) (*Sender, error) {
	smtpURL, err := url.Parse(config.SMTPURL)
	if err != nil || (smtpURL.Scheme != "smtp" && smtpURL.Scheme != "smtps") {
		return nil, errInvalidURL
	}
	port, err := strconv.Atoi(smtpURL.Port())
	if err != nil {
		return nil, errInvalidURL
	}
	options := []gomail.Option{gomail.WithPort(port), gomail.WithTLSPolicy(gomail.TLSOpportunistic)}
	if smtpURL.Scheme == "smtps" {
		options = append(options, gomail.WithSSL())
	}
	if password, hasPassword := smtpURL.User.Password(); hasPassword {
		options = append(options,
			gomail.WithTLSPolicy(gomail.TLSMandatory), gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(smtpURL.User.Username()), gomail.WithPassword(password))
	}
	client, err := gomail.NewClient(smtpURL.Hostname(), options...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_URL is invalid: %w", err)
	}
	return &Sender{config: config, client: client}, nil
}

// Send delivers message on a new connection.
func (s *Sender) Send(ctx context.Context, message Message) error {
	mail := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	err := errors.Join(mail.From(s.config.From), mail.To(s.config.OperatorEmail))
	if message.ReplyTo != "" {
		err = errors.Join(err, mail.ReplyTo(message.ReplyTo))
	}
	if err != nil {
		return fmt.Errorf("set the mail's addresses: %w", err)
	}
	mail.Subject(message.Subject)
	mail.SetBodyString(gomail.TypeTextPlain, message.Body)
	return s.client.DialAndSendWithContext(ctx, mail)
}
