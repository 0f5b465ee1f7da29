//go:build faults

package faults

import (
	"crypto/rand"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"syscall"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/database"
)

// nobodyID is the user and group that run PostgreSQL under root, as which it refuses to run.
const nobodyID = 65534

type postgresProcess struct {
	*process
	url string
}

type redisProcess struct {
	*process
	url    string
	client *redis.Client
}

// startPostgres creates a cluster. Its user name is random, like the password of startRedis, so a
// test cannot reach another program that has taken the port.
func startPostgres(t *testing.T) postgresProcess {
	t.Helper()
	output, err := exec.CommandContext(t.Context(), "pg_config", "--bindir").Output()
	require.NoError(t, err, "pg_config must be on PATH")
	binaryDirectory := strings.TrimSpace(string(output))
	dataDirectory, credential := createDataDirectory(t)
	user, port := "belfry_"+strings.ToLower(rand.Text()), reservePort(t)
	url := "postgres://" + user + "@127.0.0.1:" + port + "/postgres"

	postgres := &process{
		t: t,
		// Without fsync, a commit still survives the death of every PostgreSQL process.
		arguments: []string{
			filepath.Join(binaryDirectory, "postgres"), "-D", dataDirectory, "-h", "127.0.0.1", "-p", port,
			"--unix_socket_directories=", "--fsync=off", "--shared_buffers=16MB",
		},
		credential: credential,
		isReady: func() bool {
			connection, err := pgx.Connect(t.Context(), url)
			return err == nil && connection.Close(t.Context()) == nil
		},
	}
	postgres.run(filepath.Join(binaryDirectory, "initdb"), "--pgdata", dataDirectory, "--username", user,
		"--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync")
	postgres.launch(syscall.SIGQUIT)
	return postgresProcess{process: postgres, url: url}
}

// createDataDirectory returns an empty directory and the credential of its owner.
func createDataDirectory(t *testing.T) (string, *syscall.Credential) {
	t.Helper()
	directory, err := os.MkdirTemp("", "belfry-postgres-") //nolint:usetesting // Only its owner can enter the parent of t.TempDir.
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, os.RemoveAll(directory)) })
	if os.Geteuid() != 0 {
		return directory, nil
	}
	require.NoError(t, os.Chown(directory, nobodyID, nobodyID))
	return directory, &syscall.Credential{Uid: nobodyID, Gid: nobodyID}
}

// startRedis starts a server without persistence, so every restart empties it.
func startRedis(t *testing.T) redisProcess {
	t.Helper()
	password, port := rand.Text(), reservePort(t)
	url := "redis://:" + password + "@127.0.0.1:" + port
	client, err := database.OpenRedis(url)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, client.Close()) })

	server := &process{
		t:         t,
		arguments: []string{"redis-server", "--bind", "127.0.0.1", "--port", port, "--requirepass", password, "--save", "", "--dir", t.TempDir()},
		isReady:   func() bool { return client.Ping(t.Context()).Err() == nil },
	}
	server.launch(syscall.SIGKILL)
	return redisProcess{process: server, url: url, client: client}
}
