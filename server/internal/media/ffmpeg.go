package media

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"os/exec"
	"slices"
	"strconv"
	"strings"
	"syscall"
)

// The scale filter limits the long edge to 1280 px and keeps both edges even, as H.264 requires.
const (
	scaleFilter   = "scale='min(1280,iw)':'min(1280,ih)':force_original_aspect_ratio=decrease:force_divisible_by=2"
	toneMapFilter = "zscale=transfer=linear:npl=100,format=gbrpf32le,zscale=primaries=bt709," +
		"tonemap=hable:desat=0,zscale=transfer=bt709:matrix=bt709:range=tv"
)

// streamArguments keep one video and one audio stream and no metadata, such as a location tag.
var streamArguments = []string{"-map", "0:V:0", "-map", "0:a:0?", "-map_metadata", "-1", "-map_chapters", "-1"}

// errRejectedByFFmpeg means that ffmpeg or ffprobe ran and could not process its input.
var errRejectedByFFmpeg = errors.New("input rejected")

type videoInfo struct {
	seconds    float64
	pixelCount int
	isHDR      bool
}

func (v videoInfo) getRoundedSeconds() int {
	return int(math.Round(v.seconds))
}

// buildFilter returns the filter chain that yields upright, 8-bit, standard-range frames.
func (v videoInfo) buildFilter() string {
	if v.isHDR {
		return scaleFilter + "," + toneMapFilter + ",format=yuv420p"
	}
	return scaleFilter + ",format=yuv420p"
}

func probeVideo(ctx context.Context, path string) (videoInfo, error) {
	output, err := runTool(ctx, "ffprobe", path, "-select_streams", "V:0", "-of", "json",
		"-show_entries", "format=duration:stream=width,height,color_transfer")
	if err != nil {
		return videoInfo{}, err
	}
	var report struct {
		Format struct {
			Duration float64 `json:"duration,string"`
		} `json:"format"`
		Streams []struct {
			Width         int    `json:"width"`
			Height        int    `json:"height"`
			ColorTransfer string `json:"color_transfer"`
		} `json:"streams"`
	}
	if err := json.Unmarshal(output, &report); err != nil {
		return videoInfo{}, fmt.Errorf("parse ffprobe report: %w", err)
	}
	if len(report.Streams) == 0 || report.Format.Duration <= 0 {
		return videoInfo{}, fmt.Errorf("ffprobe: %w: no video stream or no duration", errRejectedByFFmpeg)
	}
	stream := report.Streams[0]
	return videoInfo{
		seconds:    report.Format.Duration,
		pixelCount: stream.Width * stream.Height,
		isHDR:      stream.ColorTransfer == "arib-std-b67" || stream.ColorTransfer == "smpte2084",
	}, nil
}

// copyStreams rewrites the container without its metadata and without decoding.
func copyStreams(ctx context.Context, inputPath, outputPath, muxer string) error {
	arguments := slices.Concat(streamArguments, []string{"-c", "copy", "-f", muxer, "-y", outputPath})
	_, err := runTool(ctx, "ffmpeg", inputPath, arguments...)
	return err
}

// extractFirstFrame returns a PNG with the dimensions that encodeH264 produces.
func extractFirstFrame(ctx context.Context, path string, info videoInfo) ([]byte, error) {
	return runTool(ctx, "ffmpeg", path, "-map", "0:V:0", "-vf", info.buildFilter(), "-frames:v", "1",
		"-c:v", "png", "-threads", "1", "-f", "image2pipe", "pipe:1")
}

func encodeH264(ctx context.Context, inputPath, outputPath string, info videoInfo) error {
	arguments := slices.Concat(streamArguments, []string{
		"-t", strconv.Itoa(limits.VideoSeconds + 1), "-vf", info.buildFilter(), "-fpsmax", "30",
		"-c:v", "libx264", "-preset", "veryfast", "-crf", "25", "-maxrate", "2500k", "-bufsize", "5000k",
		"-c:a", "aac", "-ac", "2", "-b:a", "96k",
		"-threads", "2", "-movflags", "+faststart", "-f", "mp4", "-y", outputPath,
	})
	_, err := runTool(ctx, "ffmpeg", inputPath, arguments...)
	return err
}

// runTool runs ffmpeg or ffprobe on inputPath and returns its standard output. The allowlists stop
// a playlist that poses as a video from making the tool read other files. One decoder thread
// bounds the number of 4K frames in memory.
func runTool(ctx context.Context, tool, inputPath string, arguments ...string) ([]byte, error) {
	inputArguments := []string{
		"-v", "error", "-protocol_whitelist", "file", "-format_whitelist", "mov,matroska",
		"-threads", "1", "-i", inputPath,
	}
	var stderr bytes.Buffer
	command := exec.CommandContext(ctx, tool, slices.Concat(inputArguments, arguments)...)
	command.Stderr = &stderr
	output, err := command.Output()

	var exitError *exec.ExitError
	switch {
	case ctx.Err() != nil:
		return nil, fmt.Errorf("%s: %w", tool, ctx.Err())
	// ffmpeg can exit with status 0 after it failed to write the end of its output.
	case strings.Contains(strings.ToLower(stderr.String()), syscall.ENOSPC.Error()):
		return nil, fmt.Errorf("%s: %w", tool, syscall.ENOSPC)
	case errors.As(err, &exitError):
		return nil, fmt.Errorf("%s: %w: %.500s", tool, errRejectedByFFmpeg, stderr.String())
	case err != nil:
		return nil, fmt.Errorf("run %s: %w", tool, err)
	}
	return output, nil
}
