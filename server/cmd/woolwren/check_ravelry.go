package main

import (
	"bufio"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io"
	"net/url"
	"slices"
	"strings"
	"text/tabwriter"

	"golang.org/x/oauth2"

	"woolwren/server/internal/app"
	"woolwren/server/internal/ravelry"
)

const checkCommand = "check-ravelry"

const consentPromptFormat = `Open this page, sign in to Ravelry and approve:

%s

The page that follows shows an error or does not load. Paste its address here:
`

// checkRavelry prints the outcome for each unverified assumption, and fails if one is false. It
// needs no data store.
func checkRavelry(ctx context.Context, environment map[string]string, input io.Reader, output io.Writer) (err error) {
	config, err := app.LoadRavelryConfig(environment)
	if err != nil {
		return err
	}
	oauth := ravelry.NewClient(config.Ravelry).NewOAuth(config.GetRedirectURL())
	grant, err := promptForGrant(ctx, oauth, input, output)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, oauth.RevokeTokens(ctx, grant.RefreshToken, grant.AccessToken)) }()

	findings, err := oauth.CheckAssumptions(ctx, grant.AccessToken)
	if err != nil {
		return err
	}
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	for _, finding := range findings {
		_, _ = fmt.Fprintf(table, "%s\t%s\t%s\n", finding.Outcome, finding.Constant, finding.Detail) // Flush reports a failure.
	}
	if err := table.Flush(); err != nil {
		return err
	}
	if slices.ContainsFunc(findings, func(finding ravelry.Finding) bool { return finding.Outcome == ravelry.OutcomeFailed }) {
		return errors.New("a check failed; docs/ravelry.md describes each assumption")
	}
	return nil
}

// promptForGrant runs the app's sign-in flow, with the operator relaying the redirect.
func promptForGrant(ctx context.Context, oauth *ravelry.OAuth, input io.Reader, output io.Writer) (ravelry.Grant, error) {
	state, verifier := rand.Text()+rand.Text(), oauth2.GenerateVerifier()
	if _, err := fmt.Fprintf(output, consentPromptFormat, oauth.BuildSignInURL(state, oauth2.S256ChallengeFromVerifier(verifier))); err != nil {
		return ravelry.Grant{}, err
	}
	line, err := bufio.NewReader(input).ReadString('\n')
	if err != nil && !errors.Is(err, io.EOF) {
		return ravelry.Grant{}, err
	}
	redirectURL, err := url.Parse(strings.TrimSpace(line))
	if err != nil || redirectURL.Query().Get("state") != state {
		return ravelry.Grant{}, errors.New("the pasted address does not have the state parameter of this run")
	}
	query := redirectURL.Query()
	if !query.Has("code") {
		return ravelry.Grant{}, fmt.Errorf("the pasted address has no code; its error parameter is %q", query.Get("error"))
	}
	return oauth.ExchangeCode(ctx, query.Get("code"), verifier)
}
