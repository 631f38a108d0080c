title: بصل صغير بالخل البلسمي
aliases: [بصل حلو حامض, Cipolline in Agrodolce]
about: يرافق اللحوم في إميليا، موطن الخل البلسمي.
course: side
serves: 4
minutes: {prep: 15, cook: 37}
picture: vegetables brown ball
steps:
- do: نحمّر البصل في زيت الزيتون على نار متوسطة 6 دقائق.
  add: [pearl-onion 500 g (مقشر), olive-oil 3 tbsp]
  timer: 6
  skill: [brown]
  cue: يتبقع بلون ذهبي.
- do: نضيف الخل البلسمي والسكر والماء والغار والملح، ونغطي على نار هادئة 25 دقيقة.
  add: [balsamic-vinegar 60 ml, sugar 1.5 tbsp, water 150 ml, bay-leaf 1, salt 0.5 tsp]
  timer: 25
  skill: [simmer]
  cue: يطرى حتى قلبه.
- do: نكشف المقلاة ونرفع النار 5 دقائق مع هزها.
  timer: 5
  skill: [reduce]
  cue: يصير السائل شرابًا لامعًا.
