package app

import (
	"belfry/server/internal/directory"
	"belfry/server/internal/directoryimport"
	"belfry/server/internal/responsecache"
	"belfry/server/internal/waste"
)

func (a *App) wireDirectory() {
	h := a.Handlers
	h.Directory = directory.NewService(a.DB, h.Now, h.Municipality.Location, h.Catalog)
	h.DirectoryCache = responsecache.New(h.Now)
	h.DirectoryImport = directoryimport.NewService(a.DB, h.Now, h.Municipality.Location, h.Catalog)
	h.Waste = waste.NewService(a.DB, h.Now, h.Municipality)
}
