package ravelry

import (
	"cmp"
	"io"
	"regexp"
	"slices"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

const maxChooserBytes = 2 << 20

var chooserLinkPattern = regexp.MustCompile(`^/dl/[^/]+/(\d+)$`)

// ChooserLink is one file of a free pattern that has several.
type ChooserLink struct {
	// ID consists of digits.
	ID       string
	Filename string
	URL      string
}

// ReadChooserLinks parses the HTML page that a free pattern with several files has in place of a
// PDF. Any other page has no links.
func (d *Download) ReadChooserLinks() ([]ChooserLink, error) {
	document, err := html.Parse(io.LimitReader(d, maxChooserBytes))
	if err != nil {
		return nil, downloadOperation.newTransportError(err)
	}
	var links []ChooserLink
	for node := range document.Descendants() {
		link, isFile := d.parseChooserLink(node)
		if isFile && !slices.ContainsFunc(links, func(other ChooserLink) bool { return other.ID == link.ID }) {
			links = append(links, link)
		}
	}
	return links, nil
}

func (d *Download) parseChooserLink(node *html.Node) (ChooserLink, bool) {
	index := slices.IndexFunc(node.Attr, func(attribute html.Attribute) bool { return attribute.Key == "href" })
	if node.DataAtom != atom.A || index < 0 {
		return ChooserLink{}, false
	}
	target, err := d.url.Parse(node.Attr[index].Val)
	if err != nil {
		return ChooserLink{}, false
	}
	match := chooserLinkPattern.FindStringSubmatch(target.Path)
	if match == nil {
		return ChooserLink{}, false
	}
	return ChooserLink{ID: match[1], Filename: cmp.Or(target.Query().Get("filename"), match[1]+".pdf"), URL: target.String()}, true
}
