error.profile_incomplete: Please choose a display name and accept the board rules first.
error.not_author: Only the author can change this post.
error.edit_window_closed: A post can only be edited in its first {{.Hours}} hours.
error.post_withdrawn: The author has withdrawn this report.
error.own_post_flagged: You cannot report your own post. You can delete it instead.
error.self_muted: You cannot mute yourself.
error.not_a_report: Only ideas and defects have a status.
error.invalid_status_transition: The report cannot move from its current status to this one.
error.status_unchanged: The report already has this status. Choose another one or write a reply.

field.reports_only: Only ideas and defects can have a location.
field.rejection_reply_required: Please write a reply that explains the rejection.
field.hiding_reason_required: Please give a reason. The author will see it.

board.category.help: Neighbourhood help
board.category.jobs: Jobs
board.category.projects: Projects
board.category.leisure: Leisure
board.category.events: Events
board.category.idea: Idea
board.category.defect: Defect/Damage

board.status.received: Received
board.status.in_progress: In progress
board.status.done: Done
board.status.rejected: Rejected

board.withdrawn: Withdrawn by author
board.hidden: Hidden

board.csv.number: No.
board.csv.created_at: Received on
board.csv.category: Topic
board.csv.status: Status
board.csv.text: Text
board.csv.author: Author
board.csv.hearts: Hearts
board.csv.latitude: Latitude
board.csv.longitude: Longitude
board.csv.official_reply: Official reply
board.csv.remark: Remark
board.csv.link: Link

board.page.report_title: 'Report no. {{.Number}}: {{.Category}}'
board.page.picture: The photo of this post
board.page.video_processing: The video is being prepared.
board.page.video_unplayable: This video could not be prepared and cannot be played.
board.page.hearts: Hearts
board.page.location: Show the location on OpenStreetMap
board.page.history: Status history
board.page.official_reply: Official reply
