//go:build unix

package systemtest

import (
	"context"
	"os"
	"os/exec"
	"os/user"
	"regexp"
	"strconv"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"stowmap/server/internal/app/apptest"
	"stowmap/server/internal/waittest"
)

// temporaryRoot is short enough for Unix socket paths and open to every user, unlike TMPDIR.
const temporaryRoot = "/tmp"

// workspace is the working directory and user of a test's processes.
type workspace struct {
	directory string
	// credential is nil unless the test runs as root, as which PostgreSQL refuses to run and file
	// permissions have no effect.
	credential *syscall.Credential
}

func createWorkspace(t *testing.T) workspace {
	t.Helper()
	directory, err := os.MkdirTemp(temporaryRoot, "stowmap-") //nolint:usetesting // See temporaryRoot.
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, os.RemoveAll(directory)) })
	if os.Geteuid() != 0 {
		return workspace{directory: directory}
	}

	nobody, err := user.Lookup("nobody")
	require.NoError(t, err)
	uid, err := strconv.Atoi(nobody.Uid)
	require.NoError(t, err)
	gid, err := strconv.Atoi(nobody.Gid)
	require.NoError(t, err)
	require.NoError(t, os.Chown(directory, uid, gid))
	return workspace{directory: directory, credential: &syscall.Credential{Uid: uint32(uid), Gid: uint32(gid)}}
}

// buildCommand returns a command that inherits no environment variable.
func (w workspace) buildCommand(path string, args ...string) *exec.Cmd {
	cmd := exec.CommandContext(context.Background(), path, args...)
	cmd.Dir = w.directory
	cmd.Env = []string{"LC_ALL=C"}
	cmd.SysProcAttr = &syscall.SysProcAttr{Credential: w.credential}
	return cmd
}

// process is a running child process.
type process struct {
	cmd    *exec.Cmd
	log    *apptest.LogBuffer
	exited chan struct{}
}

// startProcess starts cmd and sends it stopSignal when the test ends.
func startProcess(t *testing.T, cmd *exec.Cmd, stopSignal os.Signal) *process {
	t.Helper()
	p := &process{cmd: cmd, log: apptest.NewLogBuffer(t), exited: make(chan struct{})}
	cmd.Stdout, cmd.Stderr = p.log, p.log
	require.NoError(t, cmd.Start())
	go func() {
		defer close(p.exited)
		_ = cmd.Wait() // waitForExit reports the result.
	}()
	t.Cleanup(func() { p.stop(t, stopSignal) })
	return p
}

// stop sends signal, unless the process has already exited, and waits for the exit.
func (p *process) stop(t *testing.T, signal os.Signal) {
	t.Helper()
	if err := p.cmd.Process.Signal(signal); err != nil {
		require.ErrorIs(t, err, os.ErrProcessDone)
	}
	p.waitForExit(t)
}

func (p *process) waitForExit(t *testing.T) (exitCode int) {
	t.Helper()
	waittest.Until(t, p.cmd.Path+" exits", p.hasExited)
	return p.cmd.ProcessState.ExitCode()
}

// waitForLog returns the first match of pattern in the process's output, with its groups.
func (p *process) waitForLog(t *testing.T, pattern string) []string {
	t.Helper()
	expression := regexp.MustCompile(pattern)
	waittest.Until(t, p.cmd.Path+" logs "+pattern, func() bool { return p.hasExited() || expression.MatchString(p.log.String()) })
	require.Regexp(t, expression, p.log.String())
	return expression.FindStringSubmatch(p.log.String())
}

func (p *process) hasExited() bool {
	select {
	case <-p.exited:
		return true
	default:
		return false
	}
}
