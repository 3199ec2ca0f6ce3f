package testserver

import (
	"sync/atomic"
	"time"
)

// Clock is the real time plus an offset. The server and the fake Ravelry share it.
type Clock struct{ offset atomic.Int64 }

// Now returns the clock's time.
func (c *Clock) Now() time.Time { return time.Now().Add(time.Duration(c.offset.Load())) }

// Advance moves the clock forward.
func (c *Clock) Advance(duration time.Duration) { c.offset.Add(int64(duration)) }
