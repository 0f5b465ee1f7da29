//go:build faults

// Package faults runs the server binary against PostgreSQL and Redis processes of each test's own,
// and kills, stops or fills up one part at a time.
package faults

import (
	"context"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
)

// binaryPath is set before the first test runs.
var binaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "belfry-faults-")
	if err != nil {
		log.Fatal(err)
	}
	binaryPath = filepath.Join(directory, "belfry")
	output, err := exec.CommandContext(context.Background(), "go", "build", "-o", binaryPath, "../../cmd/belfry").CombinedOutput()
	if err != nil {
		log.Fatalf("build the server: %v: %s", err, output)
	}
	m.Run()
	if err := os.RemoveAll(directory); err != nil {
		log.Fatal(err)
	}
}
