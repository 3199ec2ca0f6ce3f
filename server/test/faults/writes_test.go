//go:build faults

package faults_test

import (
	"context"
	"fmt"
	"image/jpeg"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"woolwren/server/dev/fakeravelry"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/media/mediatest"
	"woolwren/server/internal/testserver"
)

const (
	writeCount    = 200
	writeInterval = 50 * time.Millisecond
	// completionTimeout allows for the one-minute locks that a killed server leaves behind.
	completionTimeout = 8 * time.Minute

	topicID = 4001
	// The seed's projects 5001 to 5008 belong to wren.
	firstProjectID, projectCount = 5001, 8

	labelPrefix = "write "
	// A photo's height is 1 plus the index of its write. No seed image has this width.
	photoWidth = 201
)

func formatLabel(writeIndex int) string { return fmt.Sprint(labelPrefix, writeIndex) }

// performWrite creates a project, a reply or a photo that identifies writeIndex.
func performWrite(w writer, writeIndex int) error {
	switch label := formatLabel(writeIndex); writeIndex % 3 {
	case 0:
		return w.createRecord("/projects", map[string]string{"name": label, "craft": "knitting", "status": "in_progress"})
	case 1:
		return w.createRecord(fmt.Sprintf("/topics/%d/posts", topicID), map[string]string{"body": label})
	default:
		return w.attachPhoto(firstProjectID+writeIndex%projectCount, mediatest.EncodeJPEG(w.t, photoWidth, writeIndex+1))
	}
}

// injectRavelryFaults makes 30% of calls fail, in three equal parts. Each probability applies to
// the calls that the earlier faults have passed.
func injectRavelryFaults(fake *fakeravelry.Server) {
	fake.InjectFault(fakeravelry.Fault{Status: http.StatusServiceUnavailable, Probability: 0.1, Seed: 1})
	fake.InjectFault(fakeravelry.Fault{Hang: true, Probability: 0.1 / 0.9, Seed: 2})
	fake.InjectFault(fakeravelry.Fault{CommitThenDisconnect: true, Probability: 0.1 / 0.8, Seed: 3})
}

func TestEveryWriteReachesRavelryOnceDespiteFaultsCrashesAndARedisFlush(t *testing.T) {
	d := startDeployment(t)
	client := d.SignIn(t, "wren")
	injectRavelryFaults(d.Ravelry)
	ctx, cancel := context.WithTimeout(t.Context(), completionTimeout)
	defer cancel()
	group, ctx := errgroup.WithContext(ctx)

	var expected []string
	ticker := time.NewTicker(writeInterval)
	defer ticker.Stop()
	for writeIndex := range writeCount {
		<-ticker.C
		expected = append(expected, formatLabel(writeIndex))
		group.Go(func() error { return performWrite(writer{t: t, ctx: ctx, client: client}, writeIndex) })
		switch writeIndex {
		case writeCount / 4, writeCount * 3 / 4:
			d.serverProcess.kill()
			d.serverProcess.start()
		case writeCount / 2:
			require.NoError(t, d.Redis.FlushAll(ctx).Err())
		}
	}
	require.NoError(t, group.Wait())
	d.Ravelry.ClearFaults()

	assert.ElementsMatch(t, expected, listWrittenLabels(t, client))
	t.Logf("%d writes made %d Ravelry calls", writeCount, d.Ravelry.CountCalls(""))
}

// listWrittenLabels returns the label of every project, reply and photo that Ravelry now has.
func listWrittenLabels(t *testing.T, client *testserver.Client) []string {
	t.Helper()
	var labels []string
	addIfLabel := func(text string) {
		if strings.HasPrefix(text, labelPrefix) {
			labels = append(labels, text)
		}
	}
	for _, project := range testserver.Decode[api.ProjectList](t, client.Get(t, "/projects")).Projects {
		addIfLabel(project.Name)
	}
	for page, hasPosts := 1, true; hasPosts; page++ {
		posts := testserver.Decode[api.PostPage](t, client.Get(t, fmt.Sprintf("/topics/%d/posts?page=%d", topicID, page))).Posts
		for _, post := range posts {
			addIfLabel(post.Body)
		}
		hasPosts = len(posts) > 0
	}
	for projectID := firstProjectID; projectID < firstProjectID+projectCount; projectID++ {
		for _, photo := range testserver.Decode[api.Project](t, client.Get(t, fmt.Sprintf("/projects/%d", projectID))).Photos {
			addIfLabel(readPhotoLabel(t, photo))
		}
	}
	return labels
}

// readPhotoLabel reads Ravelry's copy, at ThumbURL. It returns "" for a photo of the seed.
func readPhotoLabel(t *testing.T, photo api.ProjectPhoto) string {
	t.Helper()
	require.NotContains(t, photo.ThumbURL, "/media/", "Ravelry does not list the photo %s", photo.ID)
	response, err := http.Get(photo.ThumbURL)
	require.NoError(t, err)
	defer response.Body.Close()
	size, err := jpeg.DecodeConfig(response.Body)
	require.NoError(t, err)
	if size.Width != photoWidth {
		return ""
	}
	return formatLabel(size.Height - 1)
}
