package app

import (
	"context"
	"time"

	"woolwren/server/internal/boards"
	"woolwren/server/internal/events"
	"woolwren/server/internal/httpapi"
	"woolwren/server/internal/mail"
	"woolwren/server/internal/support"
)

// BoardsConfig holds the settings of the boards area.
type BoardsConfig struct {
	Mail              mail.Config
	TopicPollInterval time.Duration `env:"TOPIC_POLL_INTERVAL" envDefault:"30s" validate:"gt=0"`
}

func (a *App) wireBoards(context.Context) error {
	sender, err := mail.NewSender(a.config.Boards.Mail)
	if err != nil {
		return err
	}
	boardService := &boards.Service{Ravelry: a.ravelry, Redis: a.redis, Idempotency: a.projects.idempotency}
	supportService := &support.Service{
		Pool: a.pool, Ravelry: a.ravelry, Jobs: a.jobs, Limiter: a.limiter, Sender: sender, Logger: a.logger, Now: a.now,
	}
	supportService.RegisterJobs()
	a.events.RegisterWatcher("topic", events.Watcher{
		Interval: a.config.Boards.TopicPollInterval, GetVersion: boardService.GetTopicVersion,
	})
	a.handlers.BoardsHandler = &httpapi.BoardsHandler{Boards: boardService, Support: supportService}
	a.eraser.Register(boardService.EraseMember)
	a.eraser.Register(supportService.EraseMember)
	a.scheduleExpiry("operator_messages", "created_at", support.Retention)
	return nil
}
