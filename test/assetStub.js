// Stands for every image and font. Jest would otherwise read and decode 14 MB of them for each test file.
module.exports = 1;
