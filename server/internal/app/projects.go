package app

import (
	"context"
	"errors"
	"time"

	"woolwren/server/internal/httpapi"
	"woolwren/server/internal/idempotency"
	"woolwren/server/internal/media"
	"woolwren/server/internal/photos"
	"woolwren/server/internal/projects"
)

// ProjectsConfig holds the settings of the projects area.
type ProjectsConfig struct {
	MediaDirectory    string        `env:"MEDIA_DIRECTORY"`
	S3Bucket          string        `env:"S3_BUCKET"`
	S3Region          string        `env:"S3_REGION" validate:"required_with=S3Bucket"`
	S3AccessKeyID     string        `env:"S3_ACCESS_KEY_ID" validate:"required_with=S3Bucket"`
	S3SecretAccessKey string        `env:"S3_SECRET_ACCESS_KEY" validate:"required_with=S3Bucket"`
	S3Endpoint        string        `env:"S3_ENDPOINT" validate:"omitempty,http_url"`
	PhotoPollInterval time.Duration `env:"PHOTO_POLL_INTERVAL" envDefault:"1s" validate:"gt=0"`
}

// projectsServices holds what the projects area offers to the areas wired after it.
type projectsServices struct {
	service     *projects.Service
	idempotency *idempotency.Store
}

func (a *App) wireProjects(context.Context) error {
	mediaStore, err := openMediaStore(a.config.Projects)
	if err != nil {
		return err
	}
	a.projects.idempotency = idempotency.NewStore(a.pool, a.now)
	a.projects.service = &projects.Service{Ravelry: a.ravelry, Idempotency: a.projects.idempotency, Events: a.events}
	photoService := &photos.Service{
		Pool:         a.pool,
		Media:        mediaStore,
		Processor:    media.NewProcessor(),
		Ravelry:      a.ravelry,
		Projects:     a.projects.service,
		Jobs:         a.jobs,
		Keyring:      a.keyring,
		Logger:       a.logger,
		Now:          a.now,
		MediaURL:     a.config.buildPublicURL("/media/"),
		PollInterval: a.config.Projects.PhotoPollInterval,
	}
	photoService.RegisterJobs()
	a.handlers.ProjectsHandler = &httpapi.ProjectsHandler{Projects: a.projects.service, Photos: photoService, Limiter: a.limiter}
	a.eraser.Register(photoService.EraseMember)
	a.eraser.Register(a.projects.idempotency.EraseMember)
	a.scheduleExpiry("idempotency_keys", "created_at", idempotency.Retention)
	return nil
}

func openMediaStore(config ProjectsConfig) (media.Store, error) {
	if (config.MediaDirectory == "") == (config.S3Bucket == "") {
		return nil, errors.New("set exactly one of MEDIA_DIRECTORY and S3_BUCKET")
	}
	if config.MediaDirectory != "" {
		return media.NewDiskStore(config.MediaDirectory)
	}
	return media.NewS3Store(media.S3Config{
		Bucket:          config.S3Bucket,
		Region:          config.S3Region,
		AccessKeyID:     config.S3AccessKeyID,
		SecretAccessKey: config.S3SecretAccessKey,
		Endpoint:        config.S3Endpoint,
	}), nil
}
