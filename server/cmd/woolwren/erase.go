package main

import (
	"context"
	"fmt"
	"log/slog"
	"strconv"
	"time"

	"woolwren/server/internal/app"
)

const eraseCommand = "erase-member"

// eraseMember deletes what the server stores about the member whose Ravelry user id is the only
// element of arguments. It starts no listener and no job worker.
func eraseMember(ctx context.Context, config app.Config, logger *slog.Logger, arguments []string) error {
	if len(arguments) != 1 {
		return errUsage
	}
	userID, err := strconv.ParseInt(arguments[0], 10, 64)
	if err != nil || userID <= 0 {
		return fmt.Errorf("USER_ID must be a positive integer, got %q", arguments[0])
	}

	server, err := app.New(ctx, config, logger, time.Now)
	if err != nil {
		return err
	}
	defer server.Close()

	if err := server.Eraser().Erase(ctx, userID); err != nil {
		return fmt.Errorf("cannot erase the data of user %d: %w", userID, err)
	}
	logger.Info("erased member data", "user_id", userID)
	return nil
}
