package ravelry_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"woolwren/server/internal/ravelry"
)

func TestACreateResponseWithoutAProjectLeavesTheOutcomeUnknown(t *testing.T) {
	client, _ := startUpstream(t, respondWithBody(`{}`))

	_, actual := client.CreateProject(t.Context(), "token", "wren", ravelry.ProjectFields{"name": "Socks"})

	assert.ErrorIs(t, actual, ravelry.ErrOutcomeUnknown)
}

func TestAnUpdateResponseWithoutAProjectLeavesTheOutcomeUnknown(t *testing.T) {
	client, _ := startUpstream(t, respondWithBody(`{}`))

	_, actual := client.UpdateProject(t.Context(), "token", "wren", 5001, ravelry.ProjectFields{"notes": "Heel done"})

	assert.ErrorIs(t, actual, ravelry.ErrOutcomeUnknown)
}
