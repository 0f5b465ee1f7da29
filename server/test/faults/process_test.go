//go:build faults

package faults

import (
	"context"
	"errors"
	"net"
	"os/exec"
	"strconv"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/testutil"
)

// outputTimeout bounds the wait for children of a killed process, which hold its output open.
const outputTimeout = 5 * time.Second

// process is a program that a test stops and starts. Its output goes to the test's log.
type process struct {
	t           *testing.T
	arguments   []string
	environment []string
	// credential is nil to run as the current user.
	credential *syscall.Credential
	isReady    func() bool

	command *exec.Cmd
}

// launch starts the process, and ends it with finalSignal when the test ends.
func (p *process) launch(finalSignal syscall.Signal) {
	p.t.Helper()
	p.t.Cleanup(func() {
		if p.command != nil {
			p.stop(finalSignal)
		}
	})
	p.start()
}

// start returns once the process is ready.
func (p *process) start() {
	p.t.Helper()
	command := p.buildCommand(p.arguments...)
	require.NoError(p.t, command.Start())
	p.command = command
	testutil.WaitUntil(p.t, p.isReady)
}

// stop sends signal and returns the exit code, which is -1 if the process did not handle the signal.
func (p *process) stop(signal syscall.Signal) int {
	p.t.Helper()
	p.sendSignal(signal)
	command := p.command
	p.command = nil
	_ = command.Wait()
	return command.ProcessState.ExitCode()
}

func (p *process) sendSignal(signal syscall.Signal) {
	p.t.Helper()
	require.NoError(p.t, p.command.Process.Signal(signal))
}

// run runs another command to its end, with the user and environment of the process.
func (p *process) run(arguments ...string) {
	p.t.Helper()
	require.NoError(p.t, p.buildCommand(arguments...).Run())
}

func (p *process) buildCommand(arguments ...string) *exec.Cmd {
	// The test's context ends before its cleanup, which has to stop the processes in order.
	command := exec.CommandContext(context.WithoutCancel(p.t.Context()), arguments[0], arguments[1:]...)
	command.Dir = "/"
	command.Env = p.environment
	command.Stderr = p.t.Output()
	command.SysProcAttr = &syscall.SysProcAttr{Credential: p.credential}
	command.WaitDelay = outputTimeout
	return command
}

// reservePort returns a free port that the system assigns to nobody else until the test ends, not
// even while its program is stopped. An open connection occupies it, beside which a program can listen.
func reservePort(t *testing.T) string {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	dialed, err := new(net.Dialer).DialContext(t.Context(), "tcp", listener.Addr().String())
	require.NoError(t, err)
	accepted, err := listener.Accept()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, errors.Join(accepted.Close(), dialed.Close())) })
	return strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
}
