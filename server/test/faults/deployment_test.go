//go:build faults

// Package faults_test runs the production binary while its dependencies fail. Each test has its
// own Redis process, and reaches its own PostgreSQL schema through a proxy. `npm run test:faults`
// runs it.
package faults_test

import (
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/testserver"
)

// process is a child process that a test can kill and start again.
type process struct {
	t *testing.T
	// buildCommand is called at each start.
	buildCommand func() *exec.Cmd
	isReady      func() bool
	command      *exec.Cmd
}

func (p *process) start() {
	p.t.Helper()
	p.command = p.buildCommand()
	require.NoError(p.t, p.command.Start())
	testserver.WaitUntil(p.t, p.isReady)
}

func (p *process) kill() {
	// Both calls fail only to report that the process has ended.
	_ = p.command.Process.Kill()
	_ = p.command.Wait()
}

func (p *process) sendSignal(signal syscall.Signal) {
	p.t.Helper()
	require.NoError(p.t, p.command.Process.Signal(signal))
}

// deployment is one server process with its dependencies.
type deployment struct {
	*testserver.Server
	serverProcess *process
	redisProcess  *process
	postgresProxy *testserver.Proxy
}

func startDeployment(t *testing.T) deployment {
	t.Helper()
	t.Parallel()
	redisAddress, serverAddress := findFreeAddress(t), findFreeAddress(t)
	d := deployment{redisProcess: startRedis(t, redisAddress)}
	d.Server = testserver.Prepare(t, "redis://"+redisAddress).WithURL("http://" + serverAddress)
	d.postgresProxy = testserver.StartProxy(t, d.Environment["DATABASE_URL"])

	d.Environment["DATABASE_URL"] = d.postgresProxy.URL
	d.Environment["HTTP_ADDRESS"] = serverAddress
	d.Environment["PUBLIC_URL"] = d.URL
	d.Environment["MEMBER_REQUESTS_PER_MINUTE"] = "1000000"
	d.Environment["RAVELRY_TIMEOUT"] = "3s"
	// The outage tests measure the production defaults.
	delete(d.Environment, "DATABASE_TIMEOUT")
	delete(d.Environment, "REDIS_TIMEOUT")
	d.serverProcess = startServer(t, d.Server)
	return d
}

// startRedis runs Redis without persistence, so a restart loses every key.
func startRedis(t *testing.T, address string) *process {
	t.Helper()
	host, port, err := net.SplitHostPort(address)
	require.NoError(t, err)
	directory := t.TempDir()
	redis := &process{
		t: t,
		buildCommand: func() *exec.Cmd {
			return exec.Command("redis-server", "--bind", host, "--port", port, "--save", "", "--dir", directory)
		},
		isReady: func() bool {
			connection, err := net.Dial("tcp", address)
			return err == nil && connection.Close() == nil
		},
	}
	redis.start()
	t.Cleanup(redis.kill)
	return redis
}

func startServer(t *testing.T, server *testserver.Server) *process {
	t.Helper()
	binaryPath := filepath.Join(t.TempDir(), "woolwren")
	output, err := exec.Command("go", "build", "-o", binaryPath, "woolwren/server/cmd/woolwren").CombinedOutput()
	require.NoError(t, err, "%s", output)
	environment := []string{"LOG_LEVEL=warn"}
	for name, value := range server.Environment {
		environment = append(environment, name+"="+value)
	}
	instance := &process{
		t: t,
		buildCommand: func() *exec.Cmd {
			command := exec.Command(binaryPath)
			command.Env, command.Stdout, command.Stderr = environment, server.GetLogWriter(), os.Stderr
			return command
		},
		isReady: func() bool {
			response, err := server.NewClient(api.Session{}).TryDo(t, http.MethodGet, "/readyz", nil, nil)
			return err == nil && response.Status == http.StatusNoContent
		},
	}
	t.Cleanup(instance.kill)
	instance.start()
	return instance
}

func findFreeAddress(t *testing.T) string {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return listener.Addr().String()
}
