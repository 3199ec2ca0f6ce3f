// Package smtpsink is an SMTP server that records each mail and delivers none.
package smtpsink

import (
	"context"
	"fmt"
	"io"
	"net"
	"slices"
	"sync"

	"github.com/emersion/go-smtp"
)

// Message is one accepted mail.
type Message struct {
	// From and Recipients are the envelope addresses.
	From       string
	Recipients []string
	// Data holds the headers and the body, as net/mail.ReadMessage reads them.
	Data []byte
}

// Sink is the server. Its methods are safe for concurrent use.
type Sink struct {
	onMessage func(Message)

	mutex    sync.Mutex
	address  string
	listener net.Listener
	server   *smtp.Server
	messages []Message
}

// Start listens on address; port 0 selects a free port. onMessage can be nil.
func Start(address string, onMessage func(Message)) (*Sink, error) {
	sink := &Sink{address: address, onMessage: onMessage}
	if err := sink.Restart(); err != nil {
		return nil, err
	}
	return sink, nil
}

// Restart listens again on the same port after Stop. Recorded messages are kept.
func (s *Sink) Restart() error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	listener, err := new(net.ListenConfig).Listen(context.Background(), "tcp", s.address)
	if err != nil {
		return fmt.Errorf("listen for SMTP: %w", err)
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{sink: s}, nil }))
	server.Domain = "localhost"
	server.EnableSMTPUTF8 = true
	s.address, s.listener, s.server = listener.Addr().String(), listener, server
	go func() { _ = server.Serve(listener) }() // Serve returns when Stop closes the listener.
	return nil
}

// Stop closes the listener and all connections. A repeated call has no effect.
func (s *Sink) Stop() {
	s.mutex.Lock()
	listener, server := s.listener, s.server
	s.mutex.Unlock()
	// The server knows the listener only once Serve has started, so both are closed.
	_ = server.Close()
	_ = listener.Close()
}

// Address returns the host and port.
func (s *Sink) Address() string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.address
}

// URL returns the value for SMTP_URL.
func (s *Sink) URL() string {
	return "smtp://" + s.Address()
}

// ListMessages returns the accepted messages, oldest first.
func (s *Sink) ListMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

func (s *Sink) recordMessage(message Message) {
	s.mutex.Lock()
	s.messages = append(s.messages, message)
	s.mutex.Unlock()
	if s.onMessage != nil {
		s.onMessage(message)
	}
}

// session implements smtp.Session.
type session struct {
	sink    *Sink
	message Message
}

func (s *session) Mail(from string, _ *smtp.MailOptions) error {
	s.message.From = from
	return nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.message.Recipients = append(s.message.Recipients, recipient)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	if err != nil {
		return fmt.Errorf("read message data: %w", err)
	}
	s.message.Data = data
	s.sink.recordMessage(s.message)
	return nil
}

func (s *session) Reset() {
	s.message = Message{}
}

func (s *session) Logout() error {
	return nil
}
