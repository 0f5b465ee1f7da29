import type { board as englishBoard } from '../en/board';

export const board: typeof englishBoard = {
  title: 'Pinnwand',
  topics: 'Themen',
  allTopics: 'Alle',
  newPost: 'Neuer Beitrag',
  newPosts: 'Neue Beiträge',
  writePost: 'Beitrag schreiben',
  categories: {
    help: {
      title: 'Nachbarschafts\u00ADhilfe',
      description: 'Hilfe suchen oder anbieten',
      emptyTitle: 'Gerade braucht niemand Hilfe',
      emptyMessage:
        'Sie brauchen eine Fahrt, eine Leiter oder Hilfe beim Einkauf? Fragen Sie hier.',
    },
    jobs: {
      title: 'Jobs',
      description: 'Arbeit anbieten oder suchen',
      emptyTitle: 'Noch keine Jobs',
      emptyMessage: 'Sie suchen Arbeit oder Verstärkung? Schreiben Sie es hier.',
    },
    projects: {
      title: 'Projekte',
      description: 'Leute zum Mitmachen finden',
      emptyTitle: 'Noch keine Projekte',
      emptyMessage: 'Erzählen Sie, was Sie vorhaben, und finden Sie Leute zum Mitmachen.',
    },
    leisure: {
      title: 'Freizeit',
      description: 'Gemeinsam etwas unternehmen',
      emptyTitle: 'Noch nichts geplant',
      emptyMessage: 'Spaziergang, Kartenrunde oder Radtour: Hier finden Sie Gesellschaft.',
    },
    events: {
      title: 'Veran\u00ADstaltungen',
      description: 'Vereinstermine und Feste',
      emptyTitle: 'Noch keine Veran\u00ADstaltungen',
      emptyMessage: 'Ihr Verein plant etwas? Laden Sie hier alle ein.',
    },
    idea: {
      title: 'Idee',
      description: 'Eine Verbesserung vorschlagen',
      emptyTitle: 'Noch keine Ideen',
      emptyMessage: 'Was würde das Leben hier besser machen? Das Rathaus liest jede Idee.',
    },
    defect: {
      title: 'Mangel/\u200BSchaden',
      description: 'Etwas ist kaputt oder gefährlich',
      emptyTitle: 'Keine Mängel gemeldet',
      emptyMessage: 'Ein Schlagloch oder eine dunkle Laterne? Melden Sie es hier dem Rathaus.',
    },
  },
  statuses: {
    received: 'Eingegangen',
    in_progress: 'In Arbeit',
    done: 'Erledigt',
    rejected: 'Abgelehnt',
  },
  filter: {
    status: 'Status',
    anyStatus: 'Jeder Status',
    mostSupported: 'Meiste Herzen',
  },
  search: {
    open: 'Suchen',
    close: 'Suche schließen',
    label: 'Beiträge suchen',
  },
  empty: {
    title: 'Noch keine Beiträge',
    message: 'Machen Sie den Anfang und teilen Sie etwas mit Ihren Nachbarn.',
  },
  noMatches: {
    title: 'Keine passenden Beiträge',
    message: 'Versuchen Sie ein anderes Wort oder einen anderen Filter.',
    offlineMessage: 'Kein gespeicherter Beitrag passt. Mit Internet finden Sie vielleicht mehr.',
    clearFilters: 'Filter entfernen',
    searchAllTopics: 'In allen Themen suchen',
  },
  offlineSince: 'Gespeicherte Beiträge, Stand: {{time}}',
  offlineSaved: 'Sie sehen gespeicherte Beiträge',
  map: {
    open: 'Karte',
    title: 'Offene Meldungen',
    label: 'Karte der offenen Meldungen',
    defectCount_one: '{{count}} Mangel',
    defectCount_other: '{{count}} Mängel',
    ideaCount_one: '{{count}} Idee',
    ideaCount_other: '{{count}} Ideen',
    sameLocation: 'Meldungen an dieser Stelle',
    hint: 'Tippen Sie auf eine Markierung, um die Meldung zu öffnen.',
    emptyTitle: 'Keine offenen Meldungen auf der Karte',
    emptyMessage: 'Ideen und Mängel mit Ortsangabe stehen hier, bis sie erledigt sind.',
  },
  myPosts: {
    title: 'Meine Beiträge',
    emptyTitle: 'Sie haben noch nichts geschrieben',
    emptyMessage: 'Hier stehen Ihre Beiträge und Meldungen mit jeder Antwort aus dem Rathaus.',
  },
};
