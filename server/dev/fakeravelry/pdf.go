package fakeravelry

import (
	"bytes"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"sync"
	"unicode"

	"codeberg.org/go-pdf/fpdf"
	"golang.org/x/image/font/gofont/gobold"
	"golang.org/x/image/font/gofont/goregular"
)

// Page geometry in millimeters, for A4.
const (
	pageMargin   = 20.0
	contentWidth = 170.0
	coverSize    = 130.0
	chartCell    = 8.0
)

// instructionSeed is the content of instructions.json.
type instructionSeed struct {
	// Charts maps a motif to its rows, top first; "#" is the contrast color.
	Charts        map[string][]string
	Abbreviations []string
	Kinds         map[string]struct {
		// Inches is the cast-on width of the smallest size.
		Inches   int
		Sections []struct {
			Title string
			Steps []string
		}
	}
}

// generatedPDFs caches documents by attachment for all servers of the process.
var generatedPDFs sync.Map

// getPDF panics if the seed files are invalid.
func (s *Server) getPDF(file *attachment) []byte {
	if cached, exists := generatedPDFs.Load(*file); exists {
		return cached.([]byte)
	}
	document := &patternDocument{Fpdf: fpdf.New("P", "mm", "A4", ""), pattern: file.pattern, weight: s.catalog.findWeight(file.pattern.Weight)}
	if err := readSeedFile(s.config.SeedDirectory, "instructions.json", &document.seed); err != nil {
		panic(err)
	}
	content, err := document.render(s.getSeedImagePath(file.pattern.Image), file.getLabel())
	if err != nil {
		panic(fmt.Sprintf("render PDF of pattern %d: %v", file.pattern.ID, err))
	}
	cached, _ := generatedPDFs.LoadOrStore(*file, content)
	return cached.([]byte)
}

type patternDocument struct {
	*fpdf.Fpdf
	pattern *pattern
	weight  *yarnWeight
	seed    instructionSeed
}

func (d *patternDocument) render(coverPath, label string) ([]byte, error) {
	title, author := strings.TrimSpace(d.pattern.Name), d.pattern.Designer
	// The embedded font has no CJK glyphs.
	if strings.ContainsFunc(title, func(character rune) bool { return unicode.Is(unicode.Han, character) }) {
		title, author = d.pattern.Permalink, d.pattern.author.user.Username
	}
	d.SetTitle(title, true)
	d.SetCreationDate(d.pattern.createdAt)
	d.AddUTF8FontFromBytes("body", "", goregular.TTF)
	d.AddUTF8FontFromBytes("body", "B", gobold.TTF)
	d.SetMargins(pageMargin, pageMargin, pageMargin)
	d.SetFooterFunc(func() {
		d.SetY(-14)
		d.SetFont("body", "", 9)
		d.SetTextColor(110, 104, 98)
		d.CellFormat(0, 5, fmt.Sprintf("%s  ·  %s  ·  %d", author, label, d.PageNo()), "", 0, "C", false, 0, "")
	})
	d.writeCover(title, author, coverPath)
	d.writeInstructions()
	d.writeChart()
	d.AddPage()
	d.writeSection("Abbreviations", d.seed.Abbreviations)
	var content bytes.Buffer
	err := d.Output(&content)
	return content.Bytes(), err
}

func (d *patternDocument) writeCover(title, author, coverPath string) {
	d.AddPage()
	d.SetFont("body", "B", 28)
	d.SetTextColor(40, 36, 34)
	d.MultiCell(0, 12, title, "", "C", false)
	d.SetFont("body", "", 13)
	d.MultiCell(0, 9, "by "+author, "", "C", false)
	d.Ln(4)
	d.ImageOptions(coverPath, pageMargin+(contentWidth-coverSize)/2, 0, coverSize, coverSize, true, fpdf.ImageOptions{}, 0, "")
	facts := []string{d.pattern.kind.Construction}
	if len(d.pattern.Sizes) > 0 {
		facts = append(facts, "Sizes: "+formatSizeList(d.pattern.Sizes))
	}
	if len(d.pattern.Yardages) > 0 {
		facts = append(facts, formatYardage(d.pattern, "Yarn: {yards} yds / {meters} m in total"))
	}
	if d.weight != nil {
		facts = append(facts, fmt.Sprintf("Gauge: %d stitches = 4 inches in %s yarn, size %s mm", d.weight.Gauge, d.weight.Name, formatMillimeters(d.pattern.needles[0].Metric)))
	}
	d.writeSection("Before you start", facts)
}

func (d *patternDocument) writeInstructions() {
	kind := d.seed.Kinds[d.pattern.kind.ImagePrefix]
	const repeatWidth = 8
	gauge := 22
	if d.weight != nil {
		gauge = d.weight.Gauge
	}
	castOn := make([]string, max(1, len(d.pattern.Sizes)))
	for index := range castOn {
		castOn[index] = strconv.Itoa((max(1, kind.Inches*gauge/4/repeatWidth) + index) * repeatWidth)
	}
	d.AddPage()
	for _, section := range kind.Sections {
		d.writeSection(section.Title, mapSlice(section.Steps, strings.NewReplacer("{castOn}", formatSizeList(castOn)).Replace))
	}
}

func (d *patternDocument) writeChart() {
	_, motif := parseImageName(d.pattern.kind, d.pattern.Image)
	rows := d.seed.Charts[motif]
	d.AddPage()
	d.writeSection("Chart", []string{"Read each row from right to left. Two repeats are shown; shaded squares are CC."})
	d.SetDrawColor(150, 144, 138)
	d.SetFillColor(168, 68, 46)
	written := make([]string, len(rows))
	for index, row := range rows {
		rowNumber := len(rows) - index
		d.SetX(pageMargin + 16)
		for _, cell := range row + row {
			d.CellFormat(chartCell, chartCell, "", "1", 0, "", cell == '#', 0, "")
		}
		d.CellFormat(chartCell, chartCell, strconv.Itoa(rowNumber), "", 1, "C", false, 0, "")
		written[rowNumber-1] = fmt.Sprintf("Row %d: *%s; repeat from *.", rowNumber, describeChartRow(row))
	}
	d.writeSection("Chart, row by row", written)
}

// describeChartRow returns the runs of each color from right to left, such as "3 MC, 1 CC".
func describeChartRow(row string) string {
	var runs []string
	for row != "" {
		remainder := strings.TrimLeft(row, row[:1])
		runs = append(runs, fmt.Sprintf("%d %s", len(row)-len(remainder), map[byte]string{'.': "MC", '#': "CC"}[row[0]]))
		row = remainder
	}
	slices.Reverse(runs)
	return strings.Join(runs, ", ")
}

func (d *patternDocument) writeSection(title string, lines []string) {
	d.Ln(5)
	d.SetFont("body", "B", 15)
	d.SetTextColor(168, 68, 46)
	d.SetDrawColor(220, 212, 204)
	d.CellFormat(0, 9, title, "B", 1, "", false, 0, "")
	d.Ln(2)
	d.SetTextColor(40, 36, 34)
	for _, line := range lines {
		if label, text, hasLabel := strings.Cut(line, ": "); hasLabel {
			d.SetFont("body", "B", 12)
			d.Write(6, label+": ")
			line = text
		}
		d.SetFont("body", "", 12)
		d.Write(6, line)
		d.Ln(8)
	}
}
