package releasetest

import (
	"bytes"
	"net/http"
	"os/exec"
	"path/filepath"
	"regexp"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"porukam/server/dev/testserver"
)

var addressPattern = regexp.MustCompile(`"msg":"serving","address":"([^"]+)"`)

func newCommand(environment []string, arguments ...string) *exec.Cmd {
	command := exec.Command(binaryPath, arguments...)
	command.Dir, command.Env = filepath.Dir(binaryPath), environment
	return command
}

// process is a running `porukam serve`.
type process struct {
	t           *testing.T
	environment []string
	command     *exec.Cmd
	url         string

	mutex sync.Mutex
	log   bytes.Buffer
}

func startProcess(t *testing.T, environment []string) *process {
	started := &process{t: t, environment: environment}
	started.start()
	t.Cleanup(func() {
		started.kill()
		if t.Failed() {
			t.Log(started.readLog())
		}
	})
	return started
}

// start listens on a new port.
func (p *process) start() {
	logOffset := len(p.readLog())
	p.command = newCommand(p.environment, "serve")
	p.command.Stdout, p.command.Stderr = p, p
	require.NoError(p.t, p.command.Start())

	testserver.WaitUntil(p.t, "the process listens", func() bool { return addressPattern.MatchString(p.readLog()[logOffset:]) })
	p.url = "http://" + addressPattern.FindStringSubmatch(p.readLog()[logOffset:])[1]
	p.waitUntilReady()
}

func (p *process) waitUntilReady() {
	anonymous := p.newClient("")
	testserver.WaitUntil(p.t, "the process is ready", func() bool { return anonymous.Get("/healthz").Status == http.StatusOK })
}

// kill sends SIGKILL. Its errors mean that the process has already ended.
func (p *process) kill() {
	_ = p.command.Process.Kill()
	_ = p.command.Wait()
}

func (p *process) killAndRestart() {
	p.kill()
	p.start()
}

func (p *process) newClient(token string) *testserver.Client {
	return testserver.NewClient(p.t, p.url, token, transport{p})
}

func (p *process) Write(data []byte) (int, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.log.Write(data)
}

func (p *process) readLog() string {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.log.String()
}

// transport follows a process to its port after a restart, and retries a 503 twice, as the app does.
type transport struct {
	process *process
}

func (t transport) RoundTrip(request *http.Request) (*http.Response, error) {
	const retryCount = 2
	for attempt := 0; ; attempt++ {
		retry := request.Clone(request.Context())
		retry.URL.Host = t.process.url[len("http://"):]
		retry.Body, _ = request.GetBody() // The body is in memory.
		retry.Close = true
		response, err := http.DefaultTransport.RoundTrip(retry)
		if err != nil || response.StatusCode != http.StatusServiceUnavailable || attempt == retryCount {
			return response, err
		}
		response.Body.Close()
	}
}
