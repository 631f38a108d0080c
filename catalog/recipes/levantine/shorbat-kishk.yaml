title: شوربة الكشك
aliases: [كشك بالقاورما, كشكية, Kishk Soup]
about: فطور الشتاء في جبال لبنان، من برغل خُمّر باللبن وجُفف على السطوح.
course: breakfast
serves: 4
minutes: {prep: 10, cook: 25}
picture: soup cream
steps:
- do: نذيب القاورما ونقلّب فيها البصل والثوم والبطاطس 10 دقائق.
  add: [qawarma 100 g or olive-oil 3 tbsp, onion 1 (مفروم), garlic 5, potato 1 (مكعبات صغيرة)]
  timer: 10
  skill: [saute]
  cue: تلين البطاطس.
- do: نضيف الكشك ونقلّبه دقيقة.
  add: [kishk 140 g]
  timer: 1
  cue: تفوح رائحته.
- do: نصبّ الماء بالتدريج مع التحريك، ونطهو على نار هادئة 12 دقيقة، ثم نتذوق قبل أن نضيف الملح.
  add: [water 1.1 l, salt]
  timer: 12
  skill: [simmer]
  cue: تصير كريمية.
