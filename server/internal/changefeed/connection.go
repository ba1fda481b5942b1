package changefeed

import (
	"context"
	"crypto/tls"
	"errors"
	"net"
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"uptower/api"
	"uptower/internal/problem"
)

const (
	maximumMessageBytes = 4096
	sendBufferBytes     = 32 << 10
)

type timeouts struct {
	// authentication limits the wait for the first message, and then each check of its token.
	authentication time.Duration
	write          time.Duration
	// pingInterval is below the 60 s after which proxies commonly close an idle connection.
	pingInterval time.Duration
	pong         time.Duration
}

var defaultTimeouts = timeouts{
	authentication: 20 * time.Second,
	write:          10 * time.Second,
	pingInterval:   45 * time.Second,
	pong:           100 * time.Second,
}

// Only errSessionEnded signs the device out. After any other close it reconnects.
var (
	errSessionEnded  = &websocket.CloseError{Code: 4401, Text: "session ended"}
	errMissingToken  = &websocket.CloseError{Code: websocket.ClosePolicyViolation, Text: "expected SignalAuthentication"}
	errSlowReader    = &websocket.CloseError{Code: websocket.ClosePolicyViolation, Text: "too many unread signals"}
	errUnavailable   = &websocket.CloseError{Code: websocket.CloseTryAgainLater, Text: "database unavailable"}
	errServerStopped = &websocket.CloseError{Code: websocket.CloseGoingAway, Text: "server stopped"}
)

var upgrader = websocket.Upgrader{
	// An idle connection reads only pongs, and holds no write buffer.
	ReadBufferSize:  256,
	WriteBufferPool: &sync.Pool{},
	// The token arrives in a message, so a page of another origin has no ambient credentials.
	CheckOrigin: func(*http.Request) bool { return true },
	// ServeWebSocket returns the error instead, for a problem document.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// connection is one device's WebSocket. Only the goroutine of serve writes to it.
type connection struct {
	hub       *Hub
	socket    *websocket.Conn
	queue     *signalQueue
	token     string
	topics    []topic
	expiresAt time.Time
}

// ServeWebSocket upgrades the request, or returns a problem and writes nothing. It returns at once,
// which frees the buffers that net/http holds for a request.
func (h *Hub) ServeWebSocket(writer http.ResponseWriter, request *http.Request) error {
	socket, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return problem.New(http.StatusBadRequest, "websocket_required", err.Error())
	}
	socket.SetReadLimit(maximumMessageBytes)
	go (&connection{hub: h, socket: socket, queue: newSignalQueue()}).serve()
	return nil
}

func (c *connection) serve() {
	err := c.startSession()
	if err == nil {
		err = c.runWriteLoop()
	}
	c.hub.replaceSubscriptions(c.queue, c.topics, nil)
	// The peer may be gone, so failures to close are of no consequence.
	if closeErr, ok := errors.AsType[*websocket.CloseError](err); ok {
		_ = c.writeControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeErr.Code, closeErr.Text))
	}
	_ = c.socket.Close()
}

// limitSendBuffer lets the write timeout detect a peer that stops reading. By default, Linux first
// buffers up to 4 MB for it.
func limitSendBuffer(transport net.Conn) error {
	switch transport := transport.(type) {
	case *tls.Conn:
		return limitSendBuffer(transport.NetConn())
	case *net.TCPConn:
		return transport.SetWriteBuffer(sendBufferBytes)
	default:
		return nil
	}
}

func (c *connection) startSession() error {
	if err := limitSendBuffer(c.socket.NetConn()); err != nil {
		return err
	}
	if err := c.extendReadDeadline(c.hub.timeouts.authentication); err != nil {
		return err
	}
	var message api.SignalAuthentication
	if c.socket.ReadJSON(&message) != nil {
		return errMissingToken
	}
	c.token = message.Token
	select {
	case <-c.hub.listening:
	case <-time.After(c.hub.timeouts.authentication):
		return errUnavailable
	}

	accessChangeCount := c.hub.accessChangeCount.Load()
	if err := c.authenticate(); err != nil {
		return err
	}
	// An event between reading the session and subscribing did not reach this connection.
	if c.hub.accessChangeCount.Load() != accessChangeCount {
		if err := c.authenticate(); err != nil {
			return err
		}
	}
	return c.writeSignal(api.Signal{Type: api.SignalTypeReady})
}

// authenticate checks the session, and subscribes the connection to the user's current sites.
func (c *connection) authenticate() error {
	ctx, cancel := context.WithTimeout(context.Background(), c.hub.timeouts.authentication)
	defer cancel()
	caller, err := c.hub.authenticator.Authenticate(ctx, c.token)
	if refusal, ok := errors.AsType[*problem.Error](err); ok && refusal.Status == http.StatusUnauthorized {
		return errSessionEnded
	}
	if err != nil {
		c.hub.logger.WarnContext(ctx, "WebSocket authentication failed", "error", err)
		return errUnavailable
	}
	topics := listTopics(caller)
	c.hub.replaceSubscriptions(c.queue, c.topics, topics)
	c.topics, c.expiresAt = topics, caller.SessionExpiresAt
	return nil
}

func (c *connection) runWriteLoop() error {
	disconnected := make(chan struct{})
	go c.runReadLoop(disconnected)
	pings := time.Tick(c.hub.timeouts.pingInterval)
	expiry := time.After(c.expiresAt.Sub(c.hub.now()))
	for {
		var err error
		select {
		case <-c.queue.ready:
			err = c.writeBatch(c.queue.takeBatch())
		case <-pings:
			err = c.writeControl(websocket.PingMessage, nil)
		case <-expiry:
			err = errSessionEnded
		case <-c.hub.stopped:
			err = errServerStopped
		case <-disconnected:
			return nil
		}
		if err != nil {
			return err
		}
	}
}

// runReadLoop processes pongs and discards messages until the peer closes or stops answering.
func (c *connection) runReadLoop(disconnected chan<- struct{}) {
	defer close(disconnected)
	c.socket.SetPongHandler(func(string) error { return c.extendReadDeadline(c.hub.timeouts.pong) })
	err := c.extendReadDeadline(c.hub.timeouts.pong)
	for err == nil {
		_, _, err = c.socket.NextReader()
	}
}

func (c *connection) writeBatch(batch signalBatch) error {
	if batch.overflowed {
		return errSlowReader
	}
	// The expiry timer is monotonic, so it misses time that the host spent suspended.
	if !c.hub.now().Before(c.expiresAt) {
		return errSessionEnded
	}
	if batch.reauthenticate {
		if err := c.authenticate(); err != nil {
			return err
		}
	}
	for _, signal := range batch.signals {
		if err := c.writeSignal(signal); err != nil {
			return err
		}
	}
	return nil
}

func (c *connection) writeSignal(signal api.Signal) error {
	if err := c.socket.SetWriteDeadline(time.Now().Add(c.hub.timeouts.write)); err != nil {
		return err
	}
	return c.socket.WriteJSON(signal)
}

func (c *connection) writeControl(messageType int, payload []byte) error {
	return c.socket.WriteControl(messageType, payload, time.Now().Add(c.hub.timeouts.write))
}

func (c *connection) extendReadDeadline(timeout time.Duration) error {
	return c.socket.SetReadDeadline(time.Now().Add(timeout))
}
