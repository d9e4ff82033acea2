//go:build unix

package systemtest

import (
	"context"
	"errors"
	"fmt"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
)

// binaryPath is the production binary, outside the repository.
var binaryPath string

func TestMain(m *testing.M) {
	if err := runWithBinary(m); err != nil {
		log.Fatal(err)
	}
}

func runWithBinary(m *testing.M) (err error) {
	directory, err := os.MkdirTemp(temporaryRoot, "stowmap-bin-")
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, os.RemoveAll(directory)) }()

	binaryPath = filepath.Join(directory, "stowmap")
	output, err := exec.CommandContext(context.Background(), "go", "build", "-o", binaryPath, "../cmd/stowmap").CombinedOutput()
	if err != nil {
		return fmt.Errorf("build cmd/stowmap: %w\n%s", err, output)
	}
	if err := errors.Join(os.Chmod(directory, 0o755), os.Chmod(binaryPath, 0o755)); err != nil {
		return err
	}
	m.Run()
	return nil
}
