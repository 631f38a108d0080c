title: ريبوليتا
aliases: [شوربة الخبز والفاصوليا التوسكانية, Ribollita]
about: معناها المغلية ثانية، فقد كانت حساء الأمس يُعاد تسخينه مع الخبز.
course: soup
serves: 6
minutes: {prep: 25, cook: 70, wait: 30}
picture: soup green
steps:
- do: نشوّح البصل والجزر والكرفس في زيت الزيتون على نار متوسطة 8 دقائق.
  add: [onion 1 (مفروم), carrot 2 (مكعبات), celery 2 (مقطع), olive-oil 5 tbsp]
  timer: 8
  skill: [saute]
  cue: تلين الخضار.
- do: نضيف الكيل والملفوف والفاصوليا ومعجون الطماطم والماء والملح، ونغطي القدر ونطهو على نار هادئة 50 دقيقة.
  add: [kale 300 g (مقطع), cabbage 250 g (مقطع), cooked-white-bean 600 g (نصفها مهروس), tomato-paste 2 tbsp, water 1.8 l, salt 2 tsp]
  timer: 50
  skill: [simmer]
  cue: تطرى الأوراق تمامًا.
- do: نطفئ النار ونغمر الخبز في الحساء 30 دقيقة.
  add: [country-bread 250 g or gluten-free-bread (يابس)]
  wait: 30
- do: نغليه ثانية 10 دقائق مع التحريك.
  timer: 10
  cue: يتفتت الخبز وتقف الملعقة فيه.
