package testserver

import (
	"net"
	"net/url"
	"sync"
	"sync/atomic"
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
	// isDropping is read without mutex, on every transfer.
	isDropping atomic.Bool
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

// DropTraffic keeps connections open and discards their data until Reconnect, as a network
// partition does.
func (p *Proxy) DropTraffic() { p.isDropping.Store(true) }

// Reconnect ends the outage. The connections that were open during it stay closed.
func (p *Proxy) Reconnect() {
	p.Disconnect()
	p.isDropping.Store(false)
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
	go p.copyAndClose(store, client)
	go p.copyAndClose(client, store)
}

func (p *Proxy) copyAndClose(destination, source net.Conn) {
	defer destination.Close()
	buffer := make([]byte, 32<<10)
	for {
		byteCount, err := source.Read(buffer)
		if err == nil && !p.isDropping.Load() {
			_, err = destination.Write(buffer[:byteCount])
		}
		if err != nil {
			return
		}
	}
}
