package testserver

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards loopback TCP connections to a data store and can simulate its outage.
type Proxy struct {
	// URL is the store's URL with the proxy's address.
	URL string

	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

// StartProxy forwards to the host and port of storeURL until the test ends.
func StartProxy(t testing.TB, storeURL string) *Proxy {
	t.Helper()
	parsed, err := url.Parse(storeURL)
	require.NoError(t, err)
	listener := listenOnLoopback(t)
	target := parsed.Host
	parsed.Host = listener.Addr().String()
	proxy := &Proxy{URL: parsed.String()}
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.Disconnect()
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.forward(client, target)
		}
	}()
	return proxy
}

// Disconnect closes the open connections and every new one until Reconnect.
func (p *Proxy) Disconnect() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = true
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

// Reconnect ends the outage.
func (p *Proxy) Reconnect() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = false
}

func (p *Proxy) forward(client net.Conn, target string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isDown {
		_ = client.Close()
		return
	}
	store, err := net.Dial("tcp", target)
	if err != nil {
		_ = client.Close()
		return
	}
	p.connections = append(p.connections, client, store)
	go copyAndClose(store, client)
	go copyAndClose(client, store)
}

func copyAndClose(destination, source net.Conn) {
	defer destination.Close()
	_, _ = io.Copy(destination, source)
}
