package ravelry

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"strings"
)

const (
	// Unverified: the API accepts the website's filter by company permalink.
	yarnCompanyParameter = "yarn-company-link"
	// Unverified: a permalink works in place of a yarn's id.
	yarnPermalinkPathFormat = "/yarns/%s.json"

	permalinkSearchPageSize = 50
)

// Yarn is a search row, a nested yarn or a full record. Only a full record has Photos, Fibers,
// Attributes and the needle and hook sizes.
type Yarn struct {
	ID              Int           `json:"id"`
	Name            Text          `json:"name"`
	Permalink       Text          `json:"permalink"`
	CompanyName     Text          `json:"yarn_company_name"`
	Company         NamedRecord   `json:"yarn_company"`
	Weight          NamedRecord   `json:"yarn_weight"`
	Yardage         Float         `json:"yardage"`
	Grams           Float         `json:"grams"`
	Discontinued    bool          `json:"discontinued"`
	MachineWashable *bool         `json:"machine_washable"`
	Texture         Text          `json:"texture"`
	MinGauge        Float         `json:"min_gauge"`
	MaxGauge        Float         `json:"max_gauge"`
	GaugeDivisor    Int           `json:"gauge_divisor"`
	MinNeedleSize   NeedleSize    `json:"min_needle_size"`
	MaxNeedleSize   NeedleSize    `json:"max_needle_size"`
	MinHookSize     NeedleSize    `json:"min_hook_size"`
	MaxHookSize     NeedleSize    `json:"max_hook_size"`
	RatingAverage   Float         `json:"rating_average"`
	RatingCount     Int           `json:"rating_count"`
	FirstPhoto      *Photo        `json:"first_photo"`
	Photos          []Photo       `json:"photos"`
	Fibers          []YarnFiber   `json:"yarn_fibers"`
	Attributes      []NamedRecord `json:"yarn_attributes"`
}

// GetCompanyName reads the company from whichever key this form of the record has.
func (y Yarn) GetCompanyName() Text {
	return cmp.Or(y.CompanyName, y.Company.Name)
}

// YarnFiber is one component of a yarn. Percentage is 0 if unknown.
type YarnFiber struct {
	Percentage Float       `json:"percentage"`
	Type       NamedRecord `json:"fiber_type"`
}

// YarnCompany is a row of the company search.
type YarnCompany struct {
	Name       Text `json:"name"`
	Permalink  Text `json:"permalink"`
	YarnsCount Int  `json:"yarns_count"`
}

// YarnQuery is one page of a yarn search. The values of one slice combine with OR.
type YarnQuery struct {
	Text      string
	Weights   []string
	Fibers    []string
	Companies []string
	Sort      string
	Page      int
	PageSize  int
}

// SearchYarns returns one result page.
func (c *Client) SearchYarns(ctx context.Context, token string, query YarnQuery) ([]Yarn, Paginator, error) {
	var response struct {
		Yarns     []Yarn    `json:"yarns"`
		Paginator Paginator `json:"paginator"`
	}
	err := c.Get(ctx, token, "/yarns/search.json", buildPageQuery(query.Page, query.PageSize, map[string]string{
		"query":              query.Text,
		"sort":               query.Sort,
		"weight":             strings.Join(query.Weights, "|"),
		"fiber":              strings.Join(query.Fibers, "|"),
		yarnCompanyParameter: strings.Join(query.Companies, "|"),
	}), &response)
	return response.Yarns, response.Paginator, err
}

// GetYarns returns the full records of the given ids, keyed by id. Unknown ids are absent.
func (c *Client) GetYarns(ctx context.Context, token string, ids []int64) (map[int64]Yarn, error) {
	return getBatch[Yarn](ctx, c, token, "yarns", ids)
}

// FindYarnID returns the id of the yarn with the permalink, or ErrNotFound. If the direct lookup
// finds nothing, it searches for the permalink's words.
func (c *Client) FindYarnID(ctx context.Context, token, permalink string) (int64, error) {
	yarn, err := c.GetYarnByPermalink(ctx, token, permalink)
	if !errors.Is(err, ErrNotFound) {
		return int64(yarn.ID), err
	}
	query := YarnQuery{Text: strings.ReplaceAll(permalink, "-", " "), Page: 1, PageSize: permalinkSearchPageSize}
	candidates, _, searchErr := c.SearchYarns(ctx, token, query)
	for _, candidate := range candidates {
		if checkPermalink(permalink, candidate.Permalink) == nil {
			return int64(candidate.ID), nil
		}
	}
	return 0, cmp.Or(searchErr, err)
}

// GetYarnByPermalink returns ErrNotFound if the direct lookup finds no yarn with the permalink.
func (c *Client) GetYarnByPermalink(ctx context.Context, token, permalink string) (Yarn, error) {
	var response struct {
		Yarn Yarn `json:"yarn"`
	}
	path := fmt.Sprintf(yarnPermalinkPathFormat, url.PathEscape(permalink))
	if err := c.Get(ctx, token, path, nil, &response); err != nil {
		return Yarn{}, err
	}
	return response.Yarn, checkPermalink(permalink, response.Yarn.Permalink)
}

// SearchYarnCompanies returns the best pageSize matches.
func (c *Client) SearchYarnCompanies(ctx context.Context, token, text string, pageSize int) ([]YarnCompany, error) {
	var response struct {
		Companies []YarnCompany `json:"yarn_companies"`
	}
	values := buildPageQuery(1, pageSize, map[string]string{"query": text})
	err := c.Get(ctx, token, "/yarn_companies/search.json", values, &response)
	return response.Companies, err
}
