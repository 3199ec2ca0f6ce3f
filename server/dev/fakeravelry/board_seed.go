package fakeravelry

import (
	"fmt"
	"time"
)

type boardSeed struct {
	// Replies and Titles are the texts of generated posts and topics.
	Replies, Titles []string
	Boards          []struct {
		ID   int
		Name string
		// OnlyMember makes the board private to one login.
		OnlyMember          string
		GeneratedTopicCount int
		Topics              []topicSeed
	}
}

type topicSeed struct {
	ID, PostCount int
	// LastRead is the read marker of the typical login.
	LastRead           int
	MinutesAgo         int
	Title, Opening     string
	IsPinned, IsLocked bool
	// LastPosts replace the generated posts at the end of the topic.
	LastPosts []struct {
		// Author is empty for a closed account.
		Author, Body             string
		MinutesAgo, ParentNumber int
		IsDeleted                bool
	}
}

const (
	postIDsPerTopic       = 10_000
	generatedPostInterval = 137 * time.Minute
	// firstBoardMemberID is the id of the first author who is not in members.json.
	firstBoardMemberID = 2901
)

// seedBoards dates the posts backwards from the current time, so that the boards look active.
func (s *Server) seedBoards() *boardState {
	var seed boardSeed
	if err := readSeedFile(s.config.SeedDirectory, "boards.json", &seed); err != nil {
		panic(err)
	}
	state := &boardState{topicsByID: map[int]*topic{}, extraMembers: map[string]*user{}}
	for _, board := range seed.Boards {
		f := &forum{id: board.ID, name: board.Name, onlyMember: board.OnlyMember}
		state.forums = append(state.forums, f)
		for _, entry := range append(board.Topics, generateTopicSeeds(seed, board.ID, board.GeneratedTopicCount)...) {
			t := s.seedTopic(state, entry, seed.Replies)
			t.forum = f
			f.topics = append(f.topics, t)
			state.topicsByID[t.id] = t
		}
	}
	return state
}

func generateTopicSeeds(seed boardSeed, boardID, count int) []topicSeed {
	random := newRandom(uint64(boardID))
	unreadTopicCount := boardID % 5
	topics := make([]topicSeed, count)
	for index := range topics {
		title := seed.Titles[(boardID*5+index)%len(seed.Titles)]
		if round := index / len(seed.Titles); round > 0 {
			title = fmt.Sprintf("%s (part %d)", title, round+1)
		}
		postCount := 2 + random.IntN(40)
		topics[index] = topicSeed{
			ID: boardID*100 + index, Title: title, Opening: "I'd love to hear what works for everyone here.",
			PostCount: postCount, LastRead: postCount, MinutesAgo: 150 + index*700 + random.IntN(600),
		}
		if index < unreadTopicCount {
			topics[index].LastRead = postCount / 2
		}
	}
	return topics
}

func (s *Server) seedTopic(state *boardState, seed topicSeed, replies []string) *topic {
	t := &topic{
		id: seed.ID, title: seed.Title, isPinned: seed.IsPinned, isLocked: seed.IsLocked,
		readMarkers: map[string]int{typicalUsername: seed.LastRead},
	}
	random := newRandom(uint64(seed.ID))
	lastPostTime := s.now().Add(-time.Duration(seed.MinutesAgo) * time.Minute)
	for number := 1; number <= seed.PostCount; number++ {
		p := &post{
			id: seed.ID*postIDsPerTopic + number, number: number,
			author: pickItem(random, s.catalog.members), body: replies[(seed.ID+number*7)%len(replies)],
			createdAt: lastPostTime.Add(-time.Duration(seed.PostCount-number) * generatedPostInterval),
		}
		if index := number - 1 - (seed.PostCount - len(seed.LastPosts)); index >= 0 {
			written := seed.LastPosts[index]
			p.author, p.body, p.isDeleted = s.findAuthor(state, written.Author), written.Body, written.IsDeleted
			p.createdAt = s.now().Add(-time.Duration(written.MinutesAgo) * time.Minute)
			p.parent = t.findPost(written.ParentNumber)
		} else if number == 1 {
			p.body = seed.Opening
		} else if number%9 == 0 {
			p.parent = t.findPost(number - 2)
		}
		t.posts = append(t.posts, p)
	}
	return t
}

// findAuthor returns nil for an empty username, and creates a member for an unknown one.
func (s *Server) findAuthor(state *boardState, username string) *user {
	if member := s.catalog.findUser(username); member != nil || username == "" {
		return member
	}
	if state.extraMembers[username] == nil {
		state.extraMembers[username] = &user{ID: firstBoardMemberID + len(state.extraMembers), Username: username}
	}
	return state.extraMembers[username]
}
