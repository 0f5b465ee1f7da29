package httpapi

import (
	"belfry/server/internal/api"
	"belfry/server/internal/board"
	"belfry/server/internal/paging"
)

func (h *Handlers) toPost(post board.Post) api.Post {
	result := api.Post{
		ID:         post.ID,
		AuthorID:   post.AuthorID,
		AuthorName: post.AuthorName,
		Category:   api.PostCategory(post.Category),
		Text:       post.Text,
		HeartCount: post.HeartCount,
		Hearted:    post.Hearted,
		Visibility: api.Visibility(post.Visibility),
		CreatedAt:  post.CreatedAt,
		EditedAt:   post.EditedAt,
	}
	if !post.Withdrawn {
		result.Media = new(h.toMedia(post.Media))
	}
	if post.Latitude != nil {
		result.Location = &api.Location{Lat: *post.Latitude, Lng: *post.Longitude}
	}
	if post.Visibility == board.Hidden {
		result.Hiding = &api.Hiding{Automatic: post.HiddenAutomatically, Reason: post.HiddenReason}
	}
	if post.Category.IsReport() {
		result.Report = new(toReport(post))
	}
	return result
}

func (h *Handlers) toPostPage(page paging.Page[board.Post]) api.PostPage {
	return api.PostPage{Items: mapSlice(page.Items, h.toPost), NextCursor: page.NextCursor}
}

func toReport(report board.Post) api.Report {
	return api.Report{
		Number:        report.ReportNumber,
		Status:        api.ReportStatus(report.ReportStatus),
		OfficialReply: report.GetOfficialReply(),
		Withdrawn:     report.Withdrawn,
		History:       mapSlice(report.GetHistory(), toReportHistoryEntry),
	}
}

func toReportHistoryEntry(update board.ReportUpdate) api.ReportHistoryEntry {
	return api.ReportHistoryEntry{
		Status:        api.ReportStatus(update.Status),
		At:            update.CreatedAt.UTC(),
		OfficialReply: update.OfficialReply,
		EditorID:      update.EditorID,
	}
}
